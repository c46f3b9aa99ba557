import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/ui/app-text';
import { playSelectionHaptic } from '@/ui/haptics';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/touchable';
import { useColumnWidth } from '@/ui/use-column-width';

interface SectionChipsProps {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A scrolling row of chips that keeps the selected chip centered. */
export function SectionChips({ labels, selectedIndex, onSelect }: SectionChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipCentersRef = useRef<number[]>([]);
  const viewportCenter = SPACING.lg + useColumnWidth() / 2;
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const chipCenter = chipCentersRef.current[selectedIndex];
    if (chipCenter === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, chipCenter - viewportCenter),
      animated: !isMotionReduced,
    });
  }, [selectedIndex, viewportCenter, isMotionReduced]);

  function selectChip(index: number): void {
    playSelectionHaptic();
    onSelect(index);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="tablist" aria-label={t('result.sectionsLabel')} style={styles.row}>
        {labels.map((label, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={label}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => selectChip(index)}
              onLayout={({ nativeEvent: { layout } }) => {
                chipCentersRef.current[index] = layout.x + layout.width / 2;
              }}
              style={styles.touchTarget}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="label" color={isSelected ? 'background' : 'textMuted'}>
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  touchTarget: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
}));
