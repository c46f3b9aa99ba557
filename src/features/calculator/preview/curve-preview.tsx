import { useAtomValue } from 'jotai';
import { type ReactElement, useDeferredValue } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { openInputRoute } from '@/state/input-routes';
import { Card } from '@/ui/card';
import { ExploreButton } from '@/ui/graph/explore-button';
import { PreviewGraph } from '@/ui/graph/preview-graph';
import { SPACING } from '@/ui/theme/metrics';

import { previewInputsAtom } from './preview-inputs-atom';
import { useValidatedAction } from '../use-validated-action';

/** It renders after the field, so it never delays a key press. */
function DeferredGraph(): ReactElement {
  const inputs = useDeferredValue(useAtomValue(previewInputsAtom));
  return <PreviewGraph inputs={inputs} style={styles.graph} />;
}

/** The live curve, with the control that opens Explore. */
export function CurvePreview({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const openExplore = useValidatedAction((inputs) => openInputRoute('/explore', inputs));
  return (
    <Card style={style}>
      <View style={styles.graph}>
        <DeferredGraph />
        <ExploreButton onPress={openExplore} style={styles.exploreButton} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  graph: { flex: 1 },
  exploreButton: { position: 'absolute', top: 0, right: SPACING.sm },
});
