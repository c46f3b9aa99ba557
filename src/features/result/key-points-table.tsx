import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DisplayNumber, getPrimaryForm, listValueLinks } from '@/math/expression/display-number';
import { SYMBOLS } from '@/math/expression/symbols';
import { F_OF_X } from '@/math/functions/function-expression';
import { type KeyPoint } from '@/math/solution/solution';
import { AppText } from '@/ui/app-text';
import { ListCard } from '@/ui/card';
import { Formula } from '@/ui/formula/formula';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { SPACING } from '@/ui/theme/metrics';
import { useCardContentWidth } from '@/ui/use-column-width';

import { formatSpokenKeyPoint } from './result-text';
import { LinkFormulas } from './value-lines';
import { Footnote } from './value-row';

/** `value` is null at a pole. */
function NumberCell({ value }: { value: DisplayNumber | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellWidth = (useCardContentWidth() - SPACING.md) / 2;
  return (
    <View aria-hidden style={styles.cell}>
      {value ? (
        <>
          <Formula expression={getPrimaryForm(value)} maxWidth={cellWidth} />
          <LinkFormulas links={listValueLinks(value).slice(1)} maxWidth={cellWidth} />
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
  return (
    <>
      <ListCard>
        <View aria-hidden style={[styles.row, styles.header]}>
          <View style={styles.cell}>
            <Formula expression={SYMBOLS.x} color="accent" />
          </View>
          <View style={styles.cell}>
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
            <NumberCell value={keyPoint.x} />
            <NumberCell value={keyPoint.y} />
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
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  header: { minHeight: 0, backgroundColor: colors.accentTint },
  cell: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}));
