import { useAtomValue } from 'jotai';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { PreviewGraph } from '@/ui/graph/preview-graph';

import { previewInputsAtom } from './preview-inputs-atom';

/** Fills its parent with the live curve. It renders after the field, so it never delays a key press. */
export function CurvePreview(): ReactElement {
  const inputs = useDeferredValue(useAtomValue(previewInputsAtom));
  return <PreviewGraph inputs={inputs} style={styles.graph} />;
}

const styles = StyleSheet.create({
  graph: { flex: 1 },
});
