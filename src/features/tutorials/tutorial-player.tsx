import { useIsFocused } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';

import { PlaybackFailure } from './playback-failure';
import { type Tutorial } from './tutorial-catalog';
import { usePlaybackStatus } from './use-playback-status';
import { type PlayerSize } from './use-player-size';
import { VideoView } from './video-view';

interface TutorialPlayerProps {
  tutorial: Tutorial;
  size: PlayerSize;
}

/** Streams `tutorial` from the configured host. After an error it resumes at the last position. */
export function TutorialPlayer({ tutorial, size }: TutorialPlayerProps): ReactElement {
  const { config } = useServices();
  const isFocused = useIsFocused();
  const { status, setStatus, isOffline } = usePlaybackStatus();
  const [startPositionMs, setStartPositionMs] = useState(0);
  const positionMsRef = useRef(0);

  function handleProgress(positionMs: number): void {
    positionMsRef.current = positionMs;
  }

  function handleError(): void {
    setStartPositionMs(positionMsRef.current);
    setStatus('failed');
  }

  if (status === 'failed') {
    // The player's error has a different shape on each platform, so the network state selects the message.
    const cause = isOffline ? 'offline' : 'playbackError';
    return <PlaybackFailure cause={cause} minHeight={size.height} onRetry={() => setStatus('loading')} />;
  }

  return (
    <Card style={size}>
      <VideoView
        url={new URL(tutorial.url, config.tutorialBaseUrl).href}
        size={size}
        startPositionMs={startPositionMs}
        isPaused={status === 'loading' || !isFocused}
        onLoad={() => setStatus('ready')}
        onProgress={handleProgress}
        onError={handleError}
      />
      {status === 'loading' && <LoadingOverlay />}
    </Card>
  );
}

function LoadingOverlay(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText variant="bodySmall" color="textMuted">
        {t('tutorials.loading')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
