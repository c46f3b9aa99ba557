import { type ReactElement } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { clampPoint } from '@/math/plot/geometry';
import { type GraphLayout, type Marker } from '@/math/plot/graph-layout';
import { formatPolylines } from '@/math/plot/svg-path';

import { type GraphLayerProps } from './graph-backdrop';
import { PlotLabel } from './plot-label';
import { ExtremumDots, OffScaleArrow, PointDot, ZeroDots } from './plot-markers';
import { DASHED_STROKE } from './plot-style';
import { useColors } from '../theme/theme-context';

const LABEL_CORNER_RADIUS = 8;
const MARKED_POLE_STROKE_WIDTH = 2;

function PoleLines({ layout: { axes, poleXs, marker } }: { layout: GraphLayout }): ReactElement[] {
  const colors = useColors();
  const { y, height } = axes.plotRect;
  return poleXs.map((x, poleIndex) => {
    const isMarked = marker?.kind === 'pole' && Math.abs(marker.point.x - x) < 1;
    return (
      <Line
        key={poleIndex}
        testID="pole-line"
        x1={x}
        x2={x}
        y1={y}
        y2={y + height}
        {...DASHED_STROKE}
        stroke={isMarked ? colors.text : colors.textMuted}
        strokeWidth={isMarked ? MARKED_POLE_STROKE_WIDTH : DASHED_STROKE.strokeWidth}
      />
    );
  });
}

/** The point with its stem to the baseline and its leader to the label. */
function PointMarker({ layout, marker }: { layout: GraphLayout; marker: Marker }): ReactElement | null {
  const colors = useColors();
  const { kind, point } = marker;
  if (kind === 'pole') return null;
  const lineEnds = layout.markerLabel ? [clampPoint(point, layout.markerLabel.rect)] : [];
  if (kind === 'point') lineEnds.push({ x: point.x, y: layout.baselineY });
  return (
    <>
      <Path d={formatPolylines(lineEnds.map((end) => [point, end]))} stroke={colors.textMuted} />
      {kind === 'point' ? <PointDot center={point} /> : <OffScaleArrow center={point} side={kind} />}
    </>
  );
}

/** The SVG elements in front of the curve of every graph: poles, dots, the point and its label. */
export function GraphOverlay({ layout, fontSize }: GraphLayerProps): ReactElement {
  const colors = useColors();
  const { extrema, zeros, marker, markerLabel } = layout;
  return (
    <>
      <PoleLines layout={layout} />
      {extrema.length > 0 && <ExtremumDots centers={extrema} />}
      {zeros.length > 0 && <ZeroDots centers={zeros} />}
      {marker && <PointMarker layout={layout} marker={marker} />}
      {markerLabel && (
        <>
          <Rect {...markerLabel.rect} rx={LABEL_CORNER_RADIUS} fill={colors.text} />
          <PlotLabel label={markerLabel} fontSize={fontSize} color={colors.surface} />
        </>
      )}
    </>
  );
}
