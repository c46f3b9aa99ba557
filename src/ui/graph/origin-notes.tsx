import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPlainText } from '@/math/expression/format-plain-text';
import { buildAngle, buildExact } from '@/math/expression/number-builders';
import { type AngleUnit } from '@/math/numbers/angle-unit';
import { type AxesLayout, ORIGIN_SYMBOLS } from '@/math/plot/axes-layout';

import { AppText } from '../app-text';
import { SPACING } from '../theme/metrics';

interface OriginNotesProps {
  origins: AxesLayout['origins'];
  angleUnit: AngleUnit;
}

/** A note for each axis whose labels are distances from a named origin. */
export function OriginNotes({ origins, angleUnit }: OriginNotesProps): ReactElement[] {
  const { t } = useTranslation();
  return (['x', 'y'] as const).flatMap((axis) => {
    const origin = origins[axis];
    if (!origin) return [];
    const notation = origin.isRational() ? 'decimal' : 'fraction';
    const value = axis === 'x' ? buildAngle(origin, angleUnit, notation) : buildExact(origin, notation);
    const note = t('graph.originNote', { axis, symbol: ORIGIN_SYMBOLS[axis], value: formatPlainText(value) });
    return (
      <AppText key={axis} variant="caption" color="textMuted" style={styles.note}>
        {note.replace(' = ', '\u00A0=\u00A0')}
      </AppText>
    );
  });
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
