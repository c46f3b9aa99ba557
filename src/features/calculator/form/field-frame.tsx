import { type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { ANIMATION_DURATION_MS, RADIUS } from '@/ui/theme/metrics';

const FADE_TIMING = { duration: ANIMATION_DURATION_MS, reduceMotion: ReduceMotion.System };

interface FieldFrameProps {
  isActive: boolean;
  isInvalid: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The box around a field, which extends the input's touch target and fades to red when it is invalid. */
export function FieldFrame({ isActive, isInvalid, onPress, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isInvalid ? 1 : 0, FADE_TIMING) }));
  const layerStyle = [StyleSheet.absoluteFill, styles.layer, isActive && styles.activeLayer];

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
      <View style={layerStyle} />
      <Animated.View testID="error-highlight" style={[layerStyle, styles.errorLayer, fadeStyle]} />
      {children}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeLayer: { borderWidth: 2, borderColor: colors.accent },
  errorLayer: { borderColor: colors.error, backgroundColor: colors.errorTint },
}));
