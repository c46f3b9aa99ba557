import { type TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { buildValueChain } from '@/math/expression/display-number';
import { SYMBOLS } from '@/math/expression/symbols';
import { reduceAngle } from '@/math/functions/angle-reduction';
import { evaluateAtAngle, type Evaluation } from '@/math/functions/evaluate-function';
import { computeRatio, FUNCTION_TABLE, type FunctionName } from '@/math/functions/function-table';
import { convertDegrees } from '@/math/numbers/angle-unit';
import { createDisplayAngle } from '@/math/plot/circle-labels';
import { hasVerticalSegment, layoutCircleFrame } from '@/math/plot/circle-layout';
import { clampValue } from '@/math/plot/geometry';
import { type Solution } from '@/math/solution/solution';

import { CircleFigure } from './circle-figure';
import { describeAngle } from './describe-angle';
import { AppText } from '../app-text';
import { Card } from '../card';
import { useCanvas } from '../graph/use-canvas';
import { SPACING } from '../theme/metrics';
import { useColumnWidth } from '../use-column-width';

const HEIGHT = { regular: 272, tall: 328 };
const CIRCLE_MARGIN = { width: 48, height: 38 };
/** The longest segment in radii that each height is used for. 2 is the largest value at a standard angle. */
const MAX_SEGMENT_LENGTH = { regular: 1.3, tall: 2.05 };
/** Step mode has no angle of its own. */
const EXAMPLE_DEGREES = 45;

function getShownEvaluation({ trigFunction, result }: Solution): Evaluation {
  if (result.mode === 'x') return result.evaluation;
  const { angleUnit } = trigFunction;
  return evaluateAtAngle(trigFunction, reduceAngle(convertDegrees(EXAMPLE_DEGREES, angleUnit), angleUnit));
}

/** Returns the signed length in radii of the part of the segment that the figure must show. */
function getSegmentLength(fn: FunctionName, { kind, reduction }: Evaluation): number {
  if (kind === 'pole') return 0;
  const ratio = computeRatio(fn, reduction.sine, reduction.cosine);
  return clampValue(ratio, -MAX_SEGMENT_LENGTH.tall, MAX_SEGMENT_LENGTH.tall);
}

function explainFigure(t: TFunction, { trigFunction, result }: Solution, evaluation: Evaluation): string {
  const { fn } = trigFunction;
  const sentences: string[] = [t(`unitCircle.definitions.${fn}`)];
  if (result.mode === 'step')
    sentences.push(t(`unitCircle.periods.degrees${FUNCTION_TABLE[fn].periodDegrees}`));
  if (evaluation.reduction.turnCount !== 0n) sentences.push(t('unitCircle.fullTurnsRemoved'));
  return [...sentences, describeAngle(t, trigFunction, evaluation)].join(' ');
}

export const UnitCircle = memo(function UnitCircle({ solution }: { solution: Solution }): ReactElement {
  const { t } = useTranslation();
  const { fn, angleUnit } = solution.trigFunction;
  const evaluation = getShownEvaluation(solution);
  const segmentLength = getSegmentLength(fn, evaluation);
  const spacing = {
    margin: CIRCLE_MARGIN,
    minValue: Math.min(segmentLength, 0),
    maxValue: Math.max(segmentLength, 0),
  };
  const isTall = hasVerticalSegment(fn) && Math.abs(segmentLength) > MAX_SEGMENT_LENGTH.regular;
  const height = isTall ? HEIGHT.tall : HEIGHT.regular;
  const canvas = useCanvas({ width: useColumnWidth() - 2 * SPACING.sm, height }, 'circle');
  const angle = buildValueChain(SYMBOLS.theta, createDisplayAngle(evaluation.reduction, angleUnit));

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('unitCircle.description', { angle: formatSpokenText(t, angle) })}
      >
        <CircleFigure
          canvas={canvas}
          frame={layoutCircleFrame(canvas.size, fn, spacing)}
          evaluation={evaluation}
          angleUnit={angleUnit}
        />
      </View>
      <AppText variant="bodySmall" style={styles.explanation}>
        {explainFigure(t, solution, evaluation)}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  explanation: { padding: SPACING.sm },
});
