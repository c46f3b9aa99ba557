import { type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type TextSpan } from './text-spans';
import { FONT_FAMILIES } from '../theme/typography';

interface MathTextProps extends TextProps {
  spans: TextSpan[];
  highlightColor?: string;
}

/** One native text view in the math font. Only italic and highlighted spans add a nested element. */
export function MathText({ spans, highlightColor, style, ...textProps }: MathTextProps): ReactElement {
  return (
    <Text {...textProps} style={[styles.upright, style]}>
      {spans.map(({ text, isItalic, isHighlighted }, spanIndex) => {
        if (!isItalic && !isHighlighted) return text;
        return (
          <Text
            key={spanIndex}
            style={[isItalic && styles.italic, isHighlighted && { color: highlightColor }]}
          >
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Android would otherwise pad the line to the font's bounding box, which is far taller than its ascender.
  upright: { fontFamily: FONT_FAMILIES.math, includeFontPadding: false },
  italic: { fontFamily: FONT_FAMILIES.mathItalic },
});
