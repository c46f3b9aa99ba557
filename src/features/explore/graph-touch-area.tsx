import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type Rect } from '@/math/plot/geometry';
import { useAnnouncement } from '@/ui/use-announcement';

import { AdjustableView } from './adjustable-view';
import { formatSpokenTrace } from './describe-trace';
import { useExploreValue, useUpdateExploreState } from './explore-store';
import { createGraphGesture } from './gestures';
import { stepToNotablePoint } from './move-trace';

function AdjustableTrace(): ReactElement {
  const { t } = useTranslation();
  const updateState = useUpdateExploreState();
  const spokenTrace = formatSpokenTrace(t, useExploreValue('trigFunction'), useExploreValue('trace'));
  // A screen reader reads the value right after its action, which is before JavaScript has updated it.
  useAnnouncement(useExploreValue('traceSource') === 'screenReader' ? spokenTrace : null);
  return (
    <AdjustableView
      label={t('explore.graphLabel')}
      valueText={spokenTrace}
      accessibilityHint={t('explore.graphHint')}
      onAdjust={(direction) => updateState((state) => stepToNotablePoint(state, direction))}
      style={styles.content}
    />
  );
}

/** Covers the plot, whose rectangle is the props, and receives its gestures and screen reader actions. */
export const GraphTouchArea = memo(function GraphTouchArea({ x, y, width, height }: Rect): ReactElement {
  const updateState = useUpdateExploreState();
  const gesture = useMemo(
    () => createGraphGesture({ width, height }, updateState),
    [width, height, updateState],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.area, { left: x, top: y, width, height }]}>
        <AdjustableTrace />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute' },
  content: { flex: 1 },
});
