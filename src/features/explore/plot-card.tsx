import House from 'lucide-react-native/icons/house';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type TrigFunction } from '@/math/functions/trig-function';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { MIN_TOUCH_TARGET, SPACING } from '@/ui/theme/metrics';

import { ExploreCircle } from './explore-circle';
import { ExploreGraph } from './explore-graph';
import { resetView, zoomView } from './explore-state';
import { useUpdateExploreState } from './explore-store';

const ZOOM_STEP = 1.5;

function ViewButtons(): ReactElement {
  const { t } = useTranslation();
  const updateState = useUpdateExploreState();
  const applyZoom = (scale: number): void => updateState((state) => zoomView(state, scale));
  return (
    <View style={styles.buttons}>
      <IconButton
        label={t('explore.zoomIn')}
        icon={Plus}
        color="textMuted"
        onPress={() => applyZoom(ZOOM_STEP)}
      />
      <IconButton
        label={t('explore.zoomOut')}
        icon={Minus}
        color="textMuted"
        onPress={() => applyZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        label={t('explore.resetView')}
        icon={House}
        color="textMuted"
        onPress={() => updateState(resetView)}
      />
    </View>
  );
}

interface PlotCardProps extends Pick<TrigFunction, 'fn' | 'angleUnit'> {
  /** Puts the circle beside the graph instead of above it. */
  isSideBySide: boolean;
}

/** No touch area in the card reaches the screen's edges, where the system's back gesture starts. */
export function PlotCard({ isSideBySide, ...circleProps }: PlotCardProps): ReactElement {
  return (
    <Card style={[styles.card, isSideBySide && styles.row]}>
      <View style={isSideBySide ? styles.circleBeside : styles.circleAbove}>
        <ExploreCircle {...circleProps} />
        {!isSideBySide && <ViewButtons />}
      </View>
      <View style={styles.graph}>
        <ExploreGraph />
      </View>
      {isSideBySide && <ViewButtons />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  row: { flexDirection: 'row' },
  circleAbove: {
    flex: 7,
    flexDirection: 'row',
    minHeight: 3 * MIN_TOUCH_TARGET,
    paddingLeft: MIN_TOUCH_TARGET + SPACING.xs,
  },
  circleBeside: { flex: 5, paddingLeft: SPACING.sm },
  graph: { flex: 8 },
  buttons: { justifyContent: 'flex-end' },
});
