import { memo, type ReactElement, type ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { type Evaluation } from '@/math/functions/evaluate-function';
import { type AngleUnit } from '@/math/numbers/angle-unit';
import { type CircleLabels, layoutCircleLabels } from '@/math/plot/circle-labels';
import {
  type AngleFigure,
  type CircleFrame,
  layoutAngleFigure,
  STANDARD_POINT_RADIUS,
} from '@/math/plot/circle-layout';
import { movePoint } from '@/math/plot/geometry';
import { MARKER_RADIUS } from '@/math/plot/graph-layout';
import { formatArrowhead, formatCircles, formatPolylines } from '@/math/plot/svg-path';

import { PlotLabel } from '../graph/plot-label';
import { PointDot, PointHandle } from '../graph/plot-markers';
import { AREA_OPACITY, DASHED_STROKE } from '../graph/plot-style';
import { type TextCanvas } from '../graph/use-canvas';
import { useColors } from '../theme/theme-context';

const SEGMENT_STROKE_WIDTH = 4;
const ARROWHEAD_LENGTH = 13;
const LABEL_BACKGROUND_MARGIN = 1.5;
const HANDLE_CLEARANCE = 12;

export interface CircleFigureProps {
  canvas: TextCanvas;
  frame: CircleFrame;
  evaluation: Evaluation;
  angleUnit: AngleUnit;
  /** A draggable point has a handle instead of its coordinates. */
  isDraggable?: boolean;
}

const CircleOutline = memo(function CircleOutline({ frame }: { frame: CircleFrame }): ReactElement {
  const colors = useColors();
  const { center, radius } = frame;
  return (
    <>
      <Circle cx={center.x} cy={center.y} r={radius} fill="none" stroke={colors.axis} strokeWidth={1.5} />
      <Path d={formatCircles(frame.standardPoints, STANDARD_POINT_RADIUS)} fill={colors.textMuted} />
    </>
  );
});

const CircleAxes = memo(function CircleAxes({ frame }: { frame: CircleFrame }): ReactElement {
  return <Path d={formatPolylines(frame.lines)} stroke={useColors().axis} strokeOpacity={0.7} />;
});

/** Hides the circle behind a label that crosses it. */
function LabelBackgrounds({ angle, segment, coordinates }: CircleLabels): ReactNode {
  const colors = useColors();
  return [angle, segment, coordinates].map(
    (label, labelIndex) =>
      label && (
        <Rect
          key={labelIndex}
          {...label.rect}
          fill={colors.surface}
          stroke={colors.surface}
          strokeWidth={2 * LABEL_BACKGROUND_MARGIN}
        />
      ),
  );
}

/** A clipped segment ends in an arrowhead. */
function ValueSegment({ start, end, radians, isClipped }: NonNullable<AngleFigure['segment']>): ReactElement {
  const colors = useColors();
  const lineEnd = isClipped ? movePoint(end, radians, -ARROWHEAD_LENGTH / 2) : end;
  return (
    <>
      <Path
        testID="value-segment"
        d={formatPolylines([[start, lineEnd]])}
        stroke={colors.accent}
        strokeWidth={SEGMENT_STROKE_WIDTH}
        strokeLinecap="round"
      />
      {isClipped && <Path d={formatArrowhead(end, radians, ARROWHEAD_LENGTH)} fill={colors.accent} />}
    </>
  );
}

/** The unit circle at one angle, with the segment whose length is the value of the frame's function. */
export function CircleFigure({
  canvas,
  frame,
  evaluation,
  angleUnit,
  isDraggable = false,
}: CircleFigureProps): ReactElement {
  const colors = useColors();
  const { fontSize, measureText } = canvas;
  const figure = layoutAngleFigure(frame, evaluation);
  const { point, segment } = figure;
  const labels = layoutCircleLabels(frame, figure, {
    reduction: evaluation.reduction,
    angleUnit,
    showsCoordinates: !isDraggable,
    pointClearance: isDraggable ? HANDLE_CLEARANCE : MARKER_RADIUS,
    measureText,
  });

  return (
    <Svg aria-hidden {...frame.size}>
      <CircleOutline frame={frame} />
      <LabelBackgrounds {...labels} />
      <CircleAxes frame={frame} />
      {segment && (
        <Path d={formatPolylines([figure.triangle])} fill={colors.accent} fillOpacity={AREA_OPACITY} />
      )}
      <Path d={formatPolylines([figure.guide])} stroke={colors.accent} {...DASHED_STROKE} />
      <Path
        d={formatPolylines([[frame.center, point], figure.arc])}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.75}
        strokeLinecap="round"
      />
      {segment && <ValueSegment {...segment} />}
      {isDraggable ? <PointHandle center={point} /> : <PointDot center={point} />}
      {labels.axes.map((label) => (
        <PlotLabel key={label.text} label={label} fontSize={fontSize} color={colors.textMuted} />
      ))}
      {labels.angle && <PlotLabel label={labels.angle} fontSize={fontSize} color={colors.text} />}
      {labels.segment && <PlotLabel label={labels.segment} fontSize={fontSize} color={colors.accent} />}
      {labels.coordinates && <PlotLabel label={labels.coordinates} fontSize={fontSize} color={colors.text} />}
    </Svg>
  );
}
