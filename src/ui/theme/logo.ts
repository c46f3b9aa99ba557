import { BRAND_ACCENT, THEME_COLORS } from './colors';

const { accent, onAccent } = THEME_COLORS.light[BRAND_ACCENT];

/** One period of a sine on a square tile, in view box units. The app icon is rendered from it too. */
export const LOGO = {
  size: 100,
  cornerRadius: 26,
  curvePath: 'M18 50C23.2 39.8 28.2 30 34 30S44.8 39.8 50 50S60.2 70 66 70S76.8 60.2 82 50',
  strokeWidth: 5.5,
  /** Opacity of the area between the curve and its midline. */
  areaOpacity: 0.2,
  tileColor: accent,
  curveColor: onAccent,
} as const;
