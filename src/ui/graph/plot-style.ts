export const CURVE_STROKE_WIDTH = 2.5;
export const GUIDE_STROKE = {
  strokeWidth: 1.5,
  strokeDasharray: [0.5, 4.5],
  strokeLinecap: 'round',
} as const;
export const DASHED_STROKE = { strokeWidth: 1.25, strokeDasharray: [5, 4] } as const;
export const MIDLINE_STROKE = { strokeWidth: 1, strokeDasharray: [8, 3, 2, 3] } as const;
export const AREA_OPACITY = 0.1;
export const PERIOD_BAND_OPACITY = 0.09;
