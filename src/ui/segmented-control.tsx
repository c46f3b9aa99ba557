import { type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { playSelectionHaptic } from './haptics';
import { type ColorName } from './theme/colors';
import { createStylesHook } from './theme/create-styles-hook';
import { RADIUS, SPACING } from './theme/metrics';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

export interface SegmentOption<Value extends string> {
  value: Value;
  /** The accessible name, and the visible text unless `renderContent` is given. */
  label: string;
  renderContent?: (contentColor: ColorName) => ReactNode;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the radio group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** No segment is selected when no option has this value. */
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Fill of the selected segment. */
  appearance?: 'neutral' | 'accent';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  appearance = 'neutral',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedContentColor = appearance === 'accent' ? 'onAccent' : 'text';

  const selectValue = (value: Value): void => {
    if (value === selectedValue) return;
    playSelectionHaptic();
    onSelect(value);
  };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const contentColor = isSelected ? selectedContentColor : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            {/* Android omits the corner radius of a flattened view that gains a background. */}
            <View collapsable={false} style={[styles.segment, isSelected && styles[appearance]]}>
              {option.renderContent?.(contentColor) ?? (
                <AppText variant="label" color={contentColor} style={styles.label}>
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.track },
  touchTarget: { flex: 1, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  neutral: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
  accent: { backgroundColor: colors.accent },
  label: { flexShrink: 1, textAlign: 'center' },
}));
