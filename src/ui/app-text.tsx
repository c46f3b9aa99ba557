import { type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName } from './theme/colors';
import { useColors } from './theme/theme-context';
import { TEXT_VARIANTS, type TextVariant } from './theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return <Text {...textProps} style={[variantStyles[variant], { color: colors[color] }, style]} />;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
