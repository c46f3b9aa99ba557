import { type ReactElement, useLayoutEffect, useMemo, useRef } from 'react';
import Video, { type VideoRef } from 'react-native-video';

import { type PlayerSize } from './use-player-size';

interface VideoViewProps {
  url: string;
  size: PlayerSize;
  startPositionMs: number;
  isPaused: boolean;
  onLoad: () => void;
  onProgress: (positionMs: number) => void;
  onError: () => void;
}

/** The platform's player with its own play, seek and fullscreen controls. */
export function VideoView({
  url,
  size,
  startPositionMs,
  isPaused,
  onLoad,
  onProgress,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri: url, startPosition: startPositionMs }), [url, startPositionMs]);

  // The library leaves its fullscreen view open on unmount. The cleanup of a layout effect runs while the
  // native view is still attached; after that, dismissFullscreenPlayer throws.
  useLayoutEffect(() => {
    const video = videoRef.current;
    return () => video?.dismissFullscreenPlayer();
  }, []);

  return (
    <Video
      ref={videoRef}
      testID="tutorial-video"
      source={source}
      style={size}
      resizeMode="contain"
      controls
      paused={isPaused}
      // The videos have no audio track. These three props let another app's audio continue.
      muted
      disableFocus
      mixWithOthers="mix"
      onLoad={onLoad}
      onProgress={({ currentTime }) => onProgress(Math.round(currentTime * 1000))}
      onError={onError}
    />
  );
}
