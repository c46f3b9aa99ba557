import { buildExactDerivation } from './derivation';
import type { Step } from './step';
import {
  buildCall,
  buildEquation,
  buildFraction,
  buildHighlight,
  buildInteger,
  buildList,
} from '../../expression/builders';
import { getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { buildAngle, buildStandardAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { buildOutputAtAngle, buildOutputRule } from '../../functions/function-expression';
import { getPeriod, getPhaseShift } from '../../functions/trig-function';
import { createDisplayX } from '../display-coordinates';
import type { SolutionContext } from '../solution-context';

function buildQuarterPeriodLine({ trigFunction, quantities }: SolutionContext): Expression {
  const four = buildInteger(4);
  return buildExactDerivation(
    buildFraction(SYMBOLS.period, four),
    buildFraction(getPrimaryForm(quantities.period), four),
    buildAngle(getPeriod(trigFunction).scale(1, 4), trigFunction.angleUnit),
  );
}

/** Derives the quarter period and f at each key point. A note names the key points that are poles. */
export function createKeyPointStep(context: SolutionContext): Step {
  const { trigFunction, printed, keyPoints } = context;
  const lines = [buildQuarterPeriodLine(context)];
  const poles: Expression[] = [];
  for (const { angleDegrees, x, y } of keyPoints) {
    if (y) {
      const substitution = buildOutputAtAngle(
        printed,
        buildStandardAngle(angleDegrees, trigFunction.angleUnit),
      );
      lines.push(
        buildEquation(buildCall('f', getPrimaryForm(x)), substitution, buildHighlight(getPrimaryForm(y))),
      );
    } else {
      poles.push(getPrimaryForm(x));
    }
  }
  const start = getPrimaryForm(createDisplayX(trigFunction, getPhaseShift(trigFunction)));
  return {
    ruleId: 'findKeyPoints',
    rule: buildOutputRule(trigFunction),
    lines,
    textValues: { formula: start, poles: buildList(...poles) },
    noteIds: poles.length > 0 ? ['keyPointPoles'] : [],
  };
}
