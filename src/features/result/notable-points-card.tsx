import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildValueChain } from '@/math/expression/display-number';
import { SYMBOLS } from '@/math/expression/symbols';
import { type Solution } from '@/math/solution/solution';
import { ListCard } from '@/ui/card';
import { InlineFormula } from '@/ui/formula/inline-formula';

import { formatPointKind } from './result-text';
import { NumberValue } from './value-lines';
import { ValueRow } from './value-row';

/** The zeros, extrema and poles of period n. Renders nothing in x mode. */
export function NotablePointsCard({
  solution: { result, quantities },
}: {
  solution: Solution;
}): ReactElement | null {
  const { t } = useTranslation();
  if (result.mode !== 'step') return null;
  return (
    <ListCard>
      {result.points.map(({ kind, x, y }, pointIndex) => {
        const extremeValue = y && kind !== 'zero' && (
          <InlineFormula
            expression={buildValueChain(SYMBOLS.y, y)}
            size="caption"
            color="textMuted"
            numberOfLines={0}
          />
        );
        return (
          <ValueRow key={pointIndex} label={formatPointKind(t, kind, quantities)} detail={extremeValue}>
            <NumberValue variable={SYMBOLS.x} value={x} />
          </ValueRow>
        );
      })}
    </ListCard>
  );
}
