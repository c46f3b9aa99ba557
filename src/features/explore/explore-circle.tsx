import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type TrigFunction } from '@/math/functions/trig-function';
import { type CircleSpacing, layoutCircleFrame } from '@/math/plot/circle-layout';
import { HANDLE_RADIUS } from '@/ui/graph/plot-markers';
import { useCanvas } from '@/ui/graph/use-canvas';
import { useMeasuredSize } from '@/ui/graph/use-measured-size';
import { CircleFigure, type CircleFigureProps } from '@/ui/unit-circle/circle-figure';

import { useExploreValue, useUpdateExploreState } from './explore-store';
import { createCircleGesture } from './gestures';

const ESTIMATED_SIZE = { width: 270, height: 180 };
const MIN_SIZE = 64;
const CIRCLE_SPACING: CircleSpacing = {
  margin: { width: HANDLE_RADIUS, height: HANDLE_RADIUS },
  minValue: -1.2,
  maxValue: 1.2,
};

function TracedCircleFigure(figureProps: Omit<CircleFigureProps, 'evaluation'>): ReactElement {
  return <CircleFigure {...figureProps} evaluation={useExploreValue('trace').evaluation} />;
}

export const ExploreCircle = memo(function ExploreCircle({
  fn,
  angleUnit,
}: Pick<TrigFunction, 'fn' | 'angleUnit'>): ReactElement {
  const { t } = useTranslation();
  const updateState = useUpdateExploreState();
  const { size, onLayout } = useMeasuredSize(ESTIMATED_SIZE);
  const canvas = useCanvas(size, 'graph');
  const frame = useMemo(() => layoutCircleFrame(size, fn, CIRCLE_SPACING), [size, fn]);
  const gesture = useMemo(() => createCircleGesture(frame, updateState), [frame, updateState]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('explore.circleDescription', { fn: t(`common.functionNames.${fn}`) })}
        onLayout={onLayout}
        style={styles.box}
      >
        <View style={styles.figure}>
          <TracedCircleFigure canvas={canvas} frame={frame} angleUnit={angleUnit} isDraggable />
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  box: { flex: 1, minWidth: MIN_SIZE, minHeight: MIN_SIZE },
  figure: { position: 'absolute', pointerEvents: 'none' },
});
