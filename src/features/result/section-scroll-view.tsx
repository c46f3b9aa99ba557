import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/ui/screen';
import { SPACING } from '@/ui/theme/metrics';

import { IncrementalMount } from './incremental-mount';
import { SectionChips } from './section-chips';
import { useSectionNavigation } from './use-section-navigation';

const SCROLL_EVENT_INTERVAL_MS = 50;

export interface Section {
  id: 'answer' | 'quantities' | 'steps' | 'proofs' | 'circle' | 'videos';
  content: ReactNode;
}

/** Scrolling sections below a row of chips that shows the current section and jumps to another. */
export function SectionScrollView({ sections }: { sections: Section[] }): ReactElement {
  const { t } = useTranslation();
  const { scrollViewRef, currentIndex, jumpToSection, recordSectionHeight, cancelJump, trackScroll } =
    useSectionNavigation(SPACING.md);

  return (
    <>
      <SectionChips
        labels={sections.map((section) => t(`result.sections.${section.id}`))}
        selectedIndex={currentIndex}
        onSelect={jumpToSection}
      />
      <ScreenScrollView
        ref={scrollViewRef}
        onScroll={trackScroll}
        onScrollBeginDrag={cancelJump}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      >
        <IncrementalMount>
          {sections.map((section, sectionIndex) => (
            <View
              key={section.id}
              testID={`section-${section.id}`}
              style={styles.section}
              onLayout={(event) => recordSectionHeight(sectionIndex, event.nativeEvent.layout.height)}
            >
              {section.content}
            </View>
          ))}
        </IncrementalMount>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
