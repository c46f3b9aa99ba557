import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { clampValue } from '@/math/plot/geometry';
import { layoutResultGraph } from '@/math/plot/result-layout';
import { type Solution } from '@/math/solution/solution';

import { ChartCurve } from './chart-curve';
import { describeResultGraph } from './describe-graph';
import { ExploreButton } from './explore-button';
import { GraphBackdrop } from './graph-backdrop';
import { GraphLegend } from './graph-legend';
import { GraphOverlay } from './graph-overlay';
import { OriginNotes } from './origin-notes';
import { useCanvas } from './use-canvas';
import { Card } from '../card';
import { SPACING } from '../theme/metrics';
import { useColumnWidth } from '../use-column-width';

const HEIGHT_TO_WIDTH_RATIO = 0.5;
const MIN_HEIGHT = 232;
const MAX_HEIGHT = 280;

interface ResultGraphProps {
  solution: Solution;
  onExplore: () => void;
}

export function ResultGraph({ solution, onExplore }: ResultGraphProps): ReactElement {
  const { t } = useTranslation();
  const width = useColumnWidth();
  const height = clampValue(Math.round(HEIGHT_TO_WIDTH_RATIO * width), MIN_HEIGHT, MAX_HEIGHT);
  const canvas = useCanvas({ width, height }, 'graph');
  const layout = useMemo(() => layoutResultGraph(canvas, solution), [canvas, solution]);

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={describeResultGraph(t, solution, layout)} style={{ height }}>
        <View aria-hidden style={styles.layer}>
          <Svg {...canvas.size}>
            <GraphBackdrop layout={layout} fontSize={canvas.fontSize} />
          </Svg>
          <ChartCurve branches={layout.branches} plotRect={layout.axes.plotRect} />
        </View>
        <View aria-hidden style={styles.layer}>
          <Svg {...canvas.size}>
            <GraphOverlay layout={layout} fontSize={canvas.fontSize} />
          </Svg>
        </View>
      </View>
      <OriginNotes origins={layout.axes.origins} angleUnit={solution.trigFunction.angleUnit} />
      <View style={styles.footer}>
        <GraphLegend layout={layout} fn={solution.trigFunction.fn} />
        <ExploreButton onPress={onExplore} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  layer: { position: 'absolute', pointerEvents: 'none' },
  footer: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
});
