import { router } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { ListCard } from '@/ui/card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionHeading } from '@/ui/section-heading';
import { StateMessage } from '@/ui/state-message';
import { SPACING } from '@/ui/theme/metrics';
import { AccentProvider, useColors } from '@/ui/theme/theme-context';

import { formatDuration } from './format-duration';
import { findTutorial, getDrawnFunction, type Tutorial, TUTORIALS } from './tutorial-catalog';
import { TutorialPlayer } from './tutorial-player';
import { TutorialRow } from './tutorial-row';
import { usePlayerSize } from './use-player-size';

/** `tutorialId` comes from a URL and may match no record. */
export function TutorialScreen({ tutorialId }: { tutorialId: string }): ReactElement {
  const { t } = useTranslation();
  const tutorial = findTutorial(tutorialId);

  return (
    <Screen>
      <ScreenHeader title={t('tutorials.screenTitle')} leadingButton="back" />
      {tutorial ? <TutorialContent key={tutorial.id} tutorial={tutorial} /> : <UnknownTutorial />}
    </Screen>
  );
}

function TutorialContent({ tutorial }: { tutorial: Tutorial }): ReactElement {
  const { t } = useTranslation();
  const playerSize = usePlayerSize();
  const { id, title, durationSec } = tutorial;
  const otherTutorials = TUTORIALS.filter((other) => other.id !== id);

  return (
    <ScreenScrollView contentContainerStyle={{ maxWidth: playerSize.width + 2 * SPACING.lg }}>
      <AccentProvider fn={getDrawnFunction(tutorial)}>
        <TutorialPlayer tutorial={tutorial} size={playerSize} />
      </AccentProvider>
      <View style={styles.details}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDuration(durationSec)}
        </AppText>
        <AppText variant="bodySmall">{t(`tutorials.summaries.${id}`)}</AppText>
      </View>
      <SectionHeading title={t('tutorials.moreTutorials')} />
      <ListCard>
        {otherTutorials.map((other) => (
          <AccentProvider key={other.id} fn={getDrawnFunction(other)}>
            <TutorialRow tutorial={other} onPress={() => router.setParams({ id: other.id })} />
          </AccentProvider>
        ))}
      </ListCard>
    </ScreenScrollView>
  );
}

function UnknownTutorial(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <StateMessage
      illustration={<VideoOff size={48} strokeWidth={1.5} color={colors.accent} />}
      title={t('tutorials.notFound.title')}
      description={t('tutorials.notFound.description')}
      action={{ label: t('tutorials.notFound.action'), onPress: () => router.setParams({ id: 'sine' }) }}
    />
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
