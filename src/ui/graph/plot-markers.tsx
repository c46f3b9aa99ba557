import { type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { movePoint, type Point } from '@/math/plot/geometry';
import { DOT_RADIUS, MARKER_RADIUS } from '@/math/plot/graph-layout';
import { formatArrowhead, formatCircles } from '@/math/plot/svg-path';

import { useColors } from '../theme/theme-context';

export const HANDLE_RADIUS = 15;
const HANDLE_OPACITY = 0.22;
const RING_WIDTH = 2;

export function ZeroDots({ centers }: { centers: Point[] }): ReactElement {
  const colors = useColors();
  const path = formatCircles(centers, DOT_RADIUS - RING_WIDTH / 2);
  return <Path d={path} fill={colors.surface} stroke={colors.accent} strokeWidth={RING_WIDTH} />;
}

export function ExtremumDots({ centers }: { centers: Point[] }): ReactElement {
  return <Path d={formatCircles(centers, DOT_RADIUS - 0.5)} fill={useColors().accent} />;
}

export function PointDot({ center }: { center: Point }): ReactElement {
  const colors = useColors();
  return (
    <Circle
      cx={center.x}
      cy={center.y}
      r={MARKER_RADIUS - RING_WIDTH / 2}
      fill={colors.text}
      stroke={colors.surface}
      strokeWidth={RING_WIDTH}
    />
  );
}

/** A point that can be dragged. */
export function PointHandle({ center }: { center: Point }): ReactElement {
  return (
    <>
      <Circle
        cx={center.x}
        cy={center.y}
        r={HANDLE_RADIUS}
        fill={useColors().accent}
        fillOpacity={HANDLE_OPACITY}
      />
      <PointDot center={center} />
    </>
  );
}

/** Stands for a point that is outside the viewport. */
export function OffScaleArrow({ center, side }: { center: Point; side: 'above' | 'below' }): ReactElement {
  const colors = useColors();
  const radians = side === 'above' ? Math.PI / 2 : -Math.PI / 2;
  const tipDistance = MARKER_RADIUS - RING_WIDTH / 2;
  return (
    <Path
      d={formatArrowhead(movePoint(center, radians, tipDistance), radians, 2 * tipDistance + 1)}
      fill={colors.text}
      stroke={colors.surface}
      strokeLinejoin="round"
    />
  );
}
