import { type TFunction } from 'i18next';

import { formatSuperscript } from '@/math/expression/format-plain-text';
import { MAX_TEXT_LENGTH } from '@/math/input/parse-value';
import { type FieldErrorCode, MAX_N_MAGNITUDE, MAX_X_MAGNITUDE } from '@/math/input/validate-field';

const INPUT_LIMITS = {
  maxLength: MAX_TEXT_LENGTH,
  maxN: MAX_N_MAGNITUDE,
  maxX: `10${formatSuperscript(Math.log10(MAX_X_MAGNITUDE))}`,
};

export function describeFieldError(t: TFunction, errorCode: FieldErrorCode): string {
  return t(`calculator.errors.${errorCode}`, INPUT_LIMITS);
}
