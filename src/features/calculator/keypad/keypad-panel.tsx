import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/ui/theme/metrics';

import { Keypad } from './keypad';

const CLOSED_OFFSET_PERCENT = 100;

const SLIDE_TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

/** Slides the keypad in from the bottom edge of its parent, and unmounts it once it has slid out. */
export function KeypadPanel({ isOpen }: { isOpen: boolean }): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isOpen);
  const offsetPercent = useSharedValue(CLOSED_OFFSET_PERCENT);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${offsetPercent.get()}%` }] }));
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    offsetPercent.set(
      withTiming(isOpen ? 0 : CLOSED_OFFSET_PERCENT, SLIDE_TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [isOpen, offsetPercent]);

  if (!isMounted) return null;
  return (
    <Animated.View aria-hidden={!isOpen} style={[!isOpen && styles.closing, slideStyle]}>
      <Keypad />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  closing: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
