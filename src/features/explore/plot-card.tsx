import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type TrigFunction } from '@/math/functions/trig-function';
import { Card } from '@/ui/card';
import { useMeasuredSize } from '@/ui/graph/use-measured-size';
import { SPACING } from '@/ui/theme/metrics';

import { ExploreCircle } from './explore-circle';
import { ExploreGraph } from './explore-graph';

const ESTIMATED_SIZE = { width: 358, height: 416 };
/** In a card with a greater ratio of width to height, the circle is beside the graph instead of above it. */
const MAX_STACKED_ASPECT_RATIO = 1.3;

/** No area that takes a drag reaches the screen's edges, where the system's back gesture starts. */
export function PlotCard(circleProps: Pick<TrigFunction, 'fn' | 'angleUnit'>): ReactElement {
  const { size, onLayout } = useMeasuredSize(ESTIMATED_SIZE);
  const isSideBySide = size.width > MAX_STACKED_ASPECT_RATIO * size.height;
  return (
    <Card onLayout={onLayout} style={[styles.card, isSideBySide && styles.row]}>
      <View style={isSideBySide ? styles.circleBeside : styles.circleAbove}>
        <ExploreCircle {...circleProps} />
      </View>
      <View style={styles.graph}>
        <ExploreGraph />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', paddingLeft: SPACING.xs },
  graph: { flex: 10 },
  circleAbove: { flex: 9 },
  circleBeside: { flex: 7 },
});
