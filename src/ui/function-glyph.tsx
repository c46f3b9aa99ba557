import { type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { type ColorName } from './theme/colors';
import { useColors } from './theme/theme-context';

/** Stylized curves in a 24 × 24 view box, the grid of the Lucide icons. */
const PATH_BY_FUNCTION = {
  sin: 'M2 12C3.8 8.4 5.2 6 7 6S10.2 8.4 12 12S15.2 18 17 18S20.2 15.6 22 12',
  cos: 'M2 6C6.5 6 8 18 12 18S17.5 6 22 6',
  tan: 'M5 20C5.6 14.5 8 13.2 12 12S18.4 9.5 19 4',
  csc: 'M3 3C3.5 8 4.8 10 6.8 10S10 8 10.5 3M13.5 21C14 16 15.2 14 17.2 14S20.5 16 21 21',
  sec: 'M8 3C8.5 8 9.8 10 12 10S15.5 8 16 3M2 14C4.2 14 5.5 16 6 21M18 21C18.5 16 19.8 14 22 14',
  cot: 'M5 4C5.6 9.5 8 10.8 12 12S18.4 14.5 19 20',
};

interface FunctionGlyphProps {
  fn: keyof typeof PATH_BY_FUNCTION;
  size?: number;
  /** In view box units. */
  strokeWidth?: number;
  color?: ColorName;
}

export function FunctionGlyph({
  fn,
  size = 24,
  strokeWidth = 2.2,
  color = 'accent',
}: FunctionGlyphProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATH_BY_FUNCTION[fn]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
