import { type FieldName } from '@/math/input/calculator-inputs';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { ANGLE_FIELDS } from '../editing/field-atoms';

export const FIELD_PADDING = 10;

/** Three fields of this width fit in one row of a 320-point screen. */
const MIN_FIELD_WIDTH = 86;
const UNIT_WIDTH = 24;

/** Average advance of the keypad's characters in the math font, in em. */
const CHARACTER_WIDTH_EM = 0.48;

/** A longer text takes the small font, in which the longest valid text fits a 320-point screen. */
const MAX_LARGE_TEXT_LENGTH = 20;

export function selectFieldFont(text: string): { fontFamily: string; fontSize: number } {
  return TEXT_VARIANTS[text.length > MAX_LARGE_TEXT_LENGTH ? 'fieldValueSmall' : 'fieldValue'];
}

/** Returns the width in points that `field` needs to show all of `text`, at a font scale of 1. */
export function computeFieldWidth(field: FieldName, text: string): number {
  const textWidth = text.length * selectFieldFont(text).fontSize * CHARACTER_WIDTH_EM;
  const unitWidth = ANGLE_FIELDS.includes(field) ? UNIT_WIDTH : 0;
  return Math.max(MIN_FIELD_WIDTH, textWidth + unitWidth + 2 * FIELD_PADDING);
}
