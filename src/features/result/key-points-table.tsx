import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DisplayNumber, getPrimaryForm, listValueLinks } from '@/math/expression/display-number';
import { SYMBOLS } from '@/math/expression/symbols';
import { F_OF_X } from '@/math/functions/function-expression';
import { type KeyPoint } from '@/math/solution/solution';
import { AppText } from '@/ui/app-text';
import { ListCard } from '@/ui/card';
import { estimateFormulaWidth, Formula } from '@/ui/formula/formula';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { SPACING } from '@/ui/theme/metrics';
import { useCardContentWidth } from '@/ui/use-column-width';

import { formatSpokenKeyPoint } from './result-text';
import { LinkFormulas } from './value-lines';
import { Footnote } from './value-row';

/** The share of the table's width that the x column has if only its values need more than half. */
const WIDE_X_COLUMN_RATIO = 0.7;

function fitsWidth(value: DisplayNumber | null, width: number): boolean {
  return value === null || estimateFormulaWidth({ expression: getPrimaryForm(value) }) <= width;
}

function getColumnWidths(keyPoints: KeyPoint[], tableWidth: number): Record<'x' | 'y', number> {
  const equalWidth = (tableWidth - SPACING.md) / 2;
  const wideWidth = WIDE_X_COLUMN_RATIO * tableWidth - SPACING.xl;
  const narrowWidth = (1 - WIDE_X_COLUMN_RATIO) * tableWidth;
  const needsWideXColumn =
    keyPoints.some(({ x }) => !fitsWidth(x, equalWidth)) &&
    keyPoints.every(({ y }) => fitsWidth(y, narrowWidth));
  return needsWideXColumn ? { x: wideWidth, y: narrowWidth } : { x: equalWidth, y: equalWidth };
}

/** `value` is null at a pole. */
function NumberCell({ value, width }: { value: DisplayNumber | null; width: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cell, { width }]}>
      {value ? (
        <>
          <Formula expression={getPrimaryForm(value)} maxWidth={width} />
          <LinkFormulas links={listValueLinks(value).slice(1)} maxWidth={width} />
        </>
      ) : (
        <AppText color="textMuted">{t('common.undefinedAtPole')}</AppText>
      )}
    </View>
  );
}

/** A screen reader reads each row as one statement, because native views have no table semantics. */
export function KeyPointsTable({ keyPoints }: { keyPoints: KeyPoint[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnWidths = getColumnWidths(keyPoints, useCardContentWidth());
  return (
    <>
      <ListCard>
        <View aria-hidden style={[styles.row, styles.header]}>
          <View style={[styles.cell, { width: columnWidths.x }]}>
            <Formula expression={SYMBOLS.x} color="accent" />
          </View>
          <View style={[styles.cell, { width: columnWidths.y }]}>
            <Formula expression={F_OF_X} color="accent" />
          </View>
        </View>
        {keyPoints.map((keyPoint, pointIndex) => (
          <View
            key={pointIndex}
            accessible
            role="math"
            aria-label={formatSpokenKeyPoint(t, keyPoint)}
            style={styles.row}
          >
            <NumberCell value={keyPoint.x} width={columnWidths.x} />
            <NumberCell value={keyPoint.y} width={columnWidths.y} />
          </View>
        ))}
      </ListCard>
      <Footnote>{t('result.keyPointsNote')}</Footnote>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  header: { minHeight: 0, backgroundColor: colors.accentTint },
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}));
