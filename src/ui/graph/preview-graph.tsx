import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { buildFunctionEquation } from '@/math/functions/function-expression';
import { createBaseFunction, type TrigFunction } from '@/math/functions/trig-function';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { validateInputs, validateParameters } from '@/math/input/validate-inputs';
import { type GraphLayout } from '@/math/plot/graph-layout';
import { type Canvas } from '@/math/plot/label';
import { layoutPreviewCurve, layoutPreviewGraph } from '@/math/plot/preview-layout';

import { PathGraph } from './path-graph';
import { useCanvas } from './use-canvas';
import { useMeasuredSize } from './use-measured-size';

const DIMMED_OPACITY = 0.3;
/** A lower box stays empty. */
const MIN_HEIGHT = 32;

interface PreviewGraphProps {
  inputs: CalculatorInputs;
  /** Must give the graph a size. */
  style?: StyleProp<ViewStyle>;
}

/** `trigFunction` is null if a parameter is invalid; the layout then shows the unscaled function. */
function layoutInputs(
  canvas: Canvas,
  inputs: CalculatorInputs,
  trigFunction: TrigFunction | null,
): GraphLayout {
  const validation = validateInputs(inputs);
  if (validation.isValid) return layoutPreviewGraph(canvas, validation.inputs);
  if (trigFunction) return layoutPreviewCurve(canvas, trigFunction);
  const layout = layoutPreviewCurve(canvas, createBaseFunction(inputs.fn, inputs.angleUnit));
  return { ...layout, area: [], axes: { ...layout.axes, labels: [] } };
}

/** The live curve of the Calculator. It shows as much of `inputs` as is valid. */
export const PreviewGraph = memo(function PreviewGraph({ inputs, style }: PreviewGraphProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useMeasuredSize({ width: 0, height: 0 });
  const canvas = useCanvas(size, 'graph');
  const parameters = validateParameters(inputs);
  const trigFunction = parameters.isValid ? parameters.trigFunction : null;
  const description = trigFunction
    ? t('graph.description.function', { equation: formatSpokenText(t, buildFunctionEquation(trigFunction)) })
    : t('graph.description.invalidInputs');

  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout} style={[styles.box, style]}>
      {size.height >= MIN_HEIGHT && (
        <View style={[styles.graph, !trigFunction && styles.dimmed]}>
          <PathGraph layout={layoutInputs(canvas, inputs, trigFunction)} fontSize={canvas.fontSize} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  graph: { position: 'absolute', pointerEvents: 'none' },
  dimmed: { opacity: DIMMED_OPACITY },
});
