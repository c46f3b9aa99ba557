import { useFocusEffect } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { IconButton } from '@/ui/icon-button';

import { stopPlayback } from './explore-state';
import { type UpdateExploreState, useExploreValue, useUpdateExploreState } from './explore-store';
import { advancePlayback } from './move-trace';

/** Advances the point on every frame, until the returned function is called or the app leaves the foreground. */
function startPlaybackLoop(updateState: UpdateExploreState): () => void {
  let previousTimeMs: number | null = null;

  function advanceFrame(timeMs: number): void {
    const elapsedMs = timeMs - (previousTimeMs ?? timeMs);
    previousTimeMs = timeMs;
    frameId = requestAnimationFrame(advanceFrame);
    updateState((state) => advancePlayback(state, elapsedMs));
  }

  let frameId = requestAnimationFrame(advanceFrame);
  const subscription = AppState.addEventListener('change', () => updateState(stopPlayback));
  return () => {
    cancelAnimationFrame(frameId);
    subscription.remove();
  };
}

export function PlayButton(): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useExploreValue('isPlaying');
  const updateState = useUpdateExploreState();

  useEffect(() => (isPlaying ? startPlaybackLoop(updateState) : undefined), [isPlaying, updateState]);
  useFocusEffect(useCallback(() => () => updateState(stopPlayback), [updateState]));

  return (
    <IconButton
      label={t(isPlaying ? 'explore.pause' : 'explore.play')}
      icon={isPlaying ? Pause : Play}
      onPress={() => updateState((state) => ({ ...state, isPlaying: !state.isPlaying }))}
    />
  );
}
