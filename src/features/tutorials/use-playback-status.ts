import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';

export const LOAD_TIMEOUT_MS = 20_000;

type PlaybackStatus = 'loading' | 'ready' | 'failed';

interface Playback {
  status: PlaybackStatus;
  setStatus: (status: PlaybackStatus) => void;
  isOffline: boolean;
}

/**
 * Loading fails on a timeout or when the connection is lost, and restarts when the connection returns.
 * A video that is ready stays ready while offline, because it may be fully buffered.
 */
export function usePlaybackStatus(): Playback {
  const [status, setStatus] = useState<PlaybackStatus>('loading');

  // Both properties are undefined until the first network query resolves.
  const { isConnected, isInternetReachable } = useNetworkState();
  const isOffline = isConnected === false || isInternetReachable === false;

  const [wasOffline, setWasOffline] = useState(false);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (isOffline && status === 'loading') setStatus('failed');
    if (!isOffline && status === 'failed') setStatus('loading');
  }

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timeoutId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return { status, setStatus, isOffline };
}
