import { memo, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { type Polyline } from '@/math/plot/geometry';
import { formatPolylines } from '@/math/plot/svg-path';

import { GraphBackdrop, type GraphLayerProps } from './graph-backdrop';
import { GraphOverlay } from './graph-overlay';
import { CURVE_STROKE_WIDTH } from './plot-style';
import { useColors } from '../theme/theme-context';

function CurvePath({ branches }: { branches: Polyline[] }): ReactElement {
  return (
    <Path
      testID="curve"
      d={formatPolylines(branches)}
      fill="none"
      stroke={useColors().accent}
      strokeWidth={CURVE_STROKE_WIDTH}
      strokeLinejoin="round"
    />
  );
}

/** A graph whose curve is one SVG path. It is cheap enough to render on every key press or frame. */
export const PathGraph = memo(function PathGraph(layerProps: GraphLayerProps): ReactElement {
  const { axes, branches } = layerProps.layout;
  return (
    <Svg aria-hidden {...axes.size}>
      <GraphBackdrop {...layerProps} />
      <CurvePath branches={branches} />
      <GraphOverlay {...layerProps} />
    </Svg>
  );
});
