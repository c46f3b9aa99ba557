import { type TFunction } from 'i18next';

import { type FieldName } from '@/math/input/calculator-inputs';
import { type NotablePointKind } from '@/math/solution/solution';

/** Returns the field's accessible name, such as "Amplitude a". */
export function getFieldLabel(t: TFunction, field: FieldName): string {
  return t('common.fieldLabel', { title: t(`common.fields.${field}`), variable: field });
}

/** Returns a name such as "Zero" or "Local maximum". */
export function getPointKindName(t: TFunction, kind: NotablePointKind, areExtremaLocal: boolean): string {
  const isExtremum = kind === 'maximum' || kind === 'minimum';
  return isExtremum && areExtremaLocal ? t(`common.localExtrema.${kind}`) : t(`common.pointKinds.${kind}`);
}
