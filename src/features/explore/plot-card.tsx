import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type TrigFunction } from '@/math/functions/trig-function';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { SPACING } from '@/ui/theme/metrics';

import { ExploreCircle } from './explore-circle';
import { ExploreGraph } from './explore-graph';
import { resetView, zoomView } from './explore-state';
import { useUpdateExploreState } from './explore-store';

const ZOOM_STEP = 1.5;

interface PlotCardProps extends Pick<TrigFunction, 'fn' | 'angleUnit'> {
  /** Puts the circle beside the graph instead of above it. */
  isSideBySide: boolean;
}

function ZoomButtons(): ReactElement {
  const { t } = useTranslation();
  const updateState = useUpdateExploreState();
  const zoomIn = (): void => updateState((state) => zoomView(state, ZOOM_STEP));
  const zoomOut = (): void => updateState((state) => zoomView(state, 1 / ZOOM_STEP));
  return (
    <>
      <IconButton label={t('explore.zoomIn')} icon={ZoomIn} color="textMuted" onPress={zoomIn} />
      <IconButton label={t('explore.zoomOut')} icon={ZoomOut} color="textMuted" onPress={zoomOut} />
    </>
  );
}

function ResetButton(): ReactElement {
  const { t } = useTranslation();
  const updateState = useUpdateExploreState();
  return (
    <IconButton
      label={t('explore.resetView')}
      icon={RotateCcw}
      color="textMuted"
      onPress={() => updateState(resetView)}
    />
  );
}

/** No area that takes a drag reaches the screen's edges, where the system's back gesture starts. */
export function PlotCard({ isSideBySide, ...circleProps }: PlotCardProps): ReactElement {
  const graph = (
    <View style={styles.graph}>
      <ExploreGraph />
    </View>
  );

  if (isSideBySide) {
    return (
      <Card style={[styles.card, styles.row]}>
        <View style={styles.circleBeside}>
          <ExploreCircle {...circleProps} />
        </View>
        {graph}
        <View style={styles.buttons}>
          <ZoomButtons />
          <ResetButton />
        </View>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.circleAbove, styles.row]}>
        <View style={styles.buttons}>
          <ResetButton />
        </View>
        <ExploreCircle {...circleProps} />
        <View style={styles.buttons}>
          <ZoomButtons />
        </View>
      </View>
      {graph}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  row: { flexDirection: 'row' },
  circleAbove: { flex: 7, paddingLeft: SPACING.xs },
  circleBeside: { flex: 5, paddingLeft: SPACING.md },
  graph: { flex: 8 },
  buttons: { justifyContent: 'flex-end' },
});
