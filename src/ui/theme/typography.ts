export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  math: 'LibertinusSerif_400Regular',
  mathItalic: 'LibertinusSerif_400Regular_Italic',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  subheading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  key: { fontFamily: FONT_FAMILIES.medium, fontSize: 24, lineHeight: 30 },
  mathKey: { fontFamily: FONT_FAMILIES.math, fontSize: 28, lineHeight: 32 },
  // No line height: on iOS it moves the text of a single-line input off center.
  fieldValue: { fontFamily: FONT_FAMILIES.math, fontSize: 24 },
  fieldValueSmall: { fontFamily: FONT_FAMILIES.math, fontSize: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Font sizes of typeset math. The math font has a smaller x-height than the interface font. */
export const FORMULA_SIZES = {
  caption: 15,
  small: 16,
  body: 19,
  medium: 21,
  large: 27,
  display: 36,
} as const;

export type FormulaSize = keyof typeof FORMULA_SIZES;

/** Font sizes of the labels in a plot, which are set in the math font. */
export const PLOT_LABEL_SIZES = { graph: 14, circle: 15 } as const;
