import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import { type Point, type Polyline, type Rect } from '@/math/plot/geometry';

import { CURVE_STROKE_WIDTH } from './plot-style';
import { useColors } from '../theme/theme-context';

/** The chart draws its maximum value `yAxisExtraHeight` − 1 points below its top edge. */
const Y_AXIS_EXTRA_HEIGHT = 11;
const TOP_OFFSET = Y_AXIS_EXTRA_HEIGHT - 1;

interface ChartCurveProps {
  branches: Polyline[];
  plotRect: Rect;
}

/** Draws one chart series for each branch. The chart's scales are set to one unit per point. */
export const ChartCurve = memo(function ChartCurve({ branches, plotRect }: ChartCurveProps): ReactElement {
  const colors = useColors();
  const { x: left, y: top, width, height } = plotRect;

  // An item with an empty label would be labeled with its x value.
  function createItem({ x, y }: Point): lineDataItem {
    return { x: x - left, value: top + height - y, label: ' ' };
  }

  // The chart mounts a label view for each item of its first series, so that series has only two items.
  const axisSeries = {
    data: [left, left + width].map((x) => createItem({ x, y: top })),
    spacing: width / 2,
    color: 'transparent',
  };
  const branchSeries = branches.map((branch) => ({ data: branch.map(createItem), color: colors.accent }));

  return (
    <View style={[styles.chart, { left, top: top - TOP_OFFSET, width }]}>
      <LineChart
        dataSet={[axisSeries, ...branchSeries]}
        width={width}
        height={height}
        maxValue={height}
        xScale={1}
        xOffset={0}
        spacing={1}
        initialSpacing={0}
        endSpacing={0}
        thickness={CURVE_STROKE_WIDTH}
        yAxisExtraHeight={Y_AXIS_EXTRA_HEIGHT}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        // Even without `isAnimated`, the chart runs five such animations in sequence on the JavaScript thread.
        animationDuration={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { position: 'absolute' },
});
