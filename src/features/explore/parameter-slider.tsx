import Slider from '@react-native-community/slider';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { getFieldLabel } from '@/i18n/term-names';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { type ParameterName } from '@/math/functions/trig-function';
import { InlineFormula } from '@/ui/formula/inline-formula';
import { playSelectionHaptic } from '@/ui/haptics';
import { MIN_TOUCH_TARGET, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';

import { AdjustableView } from './adjustable-view';
import { setParameter } from './explore-state';
import { useUpdateExploreState } from './explore-store';
import { type SliderStop } from './slider-stops';

/** Fit `c = −5π/6` and `a ≈ 1.234568·10³¹`. One width for all stops keeps the track from moving in a drag. */
const LABEL_WIDTH = { short: 92, long: 128 };
/** A longer label is set smaller and may wrap. */
const MAX_SHORT_LABEL_LENGTH = 9;
const THUMB_SIZE = 24;

interface ParameterSliderProps {
  name: ParameterName;
  stops: SliderStop[];
  selectedStop: SliderStop;
}

function hasLongLabel({ equation }: SliderStop): boolean {
  return formatPlainText(equation).length > MAX_SHORT_LABEL_LENGTH;
}

export const ParameterSlider = memo(function ParameterSlider({
  name,
  stops,
  selectedStop,
}: ParameterSliderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const updateState = useUpdateExploreState();
  const selectedIndex = stops.indexOf(selectedStop);
  const labelWidth = useMemo(() => LABEL_WIDTH[stops.some(hasLongLabel) ? 'long' : 'short'], [stops]);

  function selectStop(index: number): void {
    const stop = stops[Math.round(index)];
    if (!stop) return;
    playSelectionHaptic();
    updateState((state) => setParameter(state, name, stop.text));
  }

  return (
    <AdjustableView
      label={getFieldLabel(t, name)}
      valueText={formatSpokenText(t, selectedStop.equation)}
      onAdjust={(direction) => selectStop(selectedIndex + direction)}
    >
      <View aria-hidden style={styles.row}>
        <InlineFormula
          expression={selectedStop.equation}
          size={hasLongLabel(selectedStop) ? 'caption' : 'body'}
          numberOfLines={0}
          style={{ width: labelWidth * fontScale }}
        />
        <Slider
          testID={`slider-${name}`}
          value={selectedIndex}
          maximumValue={stops.length - 1}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          onValueChange={selectStop}
          style={styles.slider}
        />
      </View>
    </AdjustableView>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: MIN_TOUCH_TARGET },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
});
