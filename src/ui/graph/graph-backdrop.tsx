import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { type AxesLayout } from '@/math/plot/axes-layout';
import { type Rect as PixelRect } from '@/math/plot/geometry';
import { type GraphLayout } from '@/math/plot/graph-layout';
import { formatPolylines } from '@/math/plot/svg-path';

import { PlotLabel } from './plot-label';
import { AREA_OPACITY, GUIDE_STROKE, MIDLINE_STROKE, PERIOD_BAND_OPACITY } from './plot-style';
import { useColors } from '../theme/theme-context';

export interface GraphLayerProps {
  layout: GraphLayout;
  fontSize: number;
}

/** Returns path data of vertical lines at `xs` and horizontal lines at `ys` across `rect`. Null is skipped. */
function formatLines(rect: PixelRect, xs: (number | null)[], ys: (number | null)[]): string {
  const verticalLines = xs.map((x) => (x === null ? '' : `M${x} ${rect.y}v${rect.height}`));
  const horizontalLines = ys.map((y) => (y === null ? '' : `M${rect.x} ${y}h${rect.width}`));
  return [...verticalLines, ...horizontalLines].join('');
}

const Grid = memo(function Grid({ axes, fontSize }: { axes: AxesLayout; fontSize: number }): ReactElement {
  const colors = useColors();
  return (
    <>
      <Path d={formatLines(axes.plotRect, axes.gridXs, axes.gridYs)} stroke={colors.grid} />
      {axes.labels.map((label, labelIndex) => (
        <PlotLabel key={labelIndex} label={label} fontSize={fontSize} color={colors.textMuted} />
      ))}
    </>
  );
});

/** The SVG elements behind the curve of every graph. */
export function GraphBackdrop({ layout, fontSize }: GraphLayerProps): ReactElement {
  const colors = useColors();
  const { axes, periodBand, area, midlineY, guideBranches } = layout;
  return (
    <>
      <Grid axes={axes} fontSize={fontSize} />
      {periodBand && (
        <Rect testID="period-band" {...periodBand} fill={colors.accent} fillOpacity={PERIOD_BAND_OPACITY} />
      )}
      {area.length > 0 && (
        <Path d={formatPolylines([area])} fill={colors.accent} fillOpacity={AREA_OPACITY} />
      )}
      <Path d={formatLines(axes.plotRect, [layout.yAxisX], [layout.xAxisY])} stroke={colors.axis} />
      {midlineY !== null && (
        <Path d={formatLines(axes.plotRect, [], [midlineY])} stroke={colors.accent} {...MIDLINE_STROKE} />
      )}
      {guideBranches.length > 0 && (
        <Path d={formatPolylines(guideBranches)} fill="none" stroke={colors.textMuted} {...GUIDE_STROKE} />
      )}
    </>
  );
}
