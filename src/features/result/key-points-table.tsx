import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SYMBOLS } from '@/math/expression/symbols';
import { F_OF_X } from '@/math/functions/function-expression';
import { type KeyPoint } from '@/math/solution/solution';
import { AppText } from '@/ui/app-text';
import { ListCard } from '@/ui/card';
import { Formula } from '@/ui/formula/formula';
import { createStylesHook } from '@/ui/theme/create-styles-hook';

import { formatSpokenKeyPoint } from './result-text';
import { NumberValue } from './value-lines';
import { Footnote, SplitRow } from './value-row';

/** A screen reader reads each row as one statement, because a phone has no table semantics. */
export function KeyPointsTable({ keyPoints }: { keyPoints: KeyPoint[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <ListCard>
        <SplitRow
          aria-hidden
          leading={<Formula expression={SYMBOLS.x} color="accent" />}
          style={styles.header}
        >
          <Formula expression={F_OF_X} color="accent" />
        </SplitRow>
        {keyPoints.map((keyPoint, pointIndex) => (
          <View key={pointIndex} accessible role="group" aria-label={formatSpokenKeyPoint(t, keyPoint)}>
            <SplitRow aria-hidden leading={<NumberValue value={keyPoint.x} />}>
              {keyPoint.y ? (
                <NumberValue value={keyPoint.y} />
              ) : (
                <AppText color="textMuted">{t('common.undefinedAtPole')}</AppText>
              )}
            </SplitRow>
          </View>
        ))}
      </ListCard>
      <Footnote>{t('result.keyPointsNote')}</Footnote>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { minHeight: 0, backgroundColor: colors.accentTint },
}));
