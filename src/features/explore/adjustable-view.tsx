import { type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends ViewProps {
  /** The accessible name. */
  label: string;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** A view whose value a screen reader steps through with its swipe up and swipe down gestures. */
export function AdjustableView({
  label,
  valueText,
  onAdjust,
  ...viewProps
}: AdjustableViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
    />
  );
}
