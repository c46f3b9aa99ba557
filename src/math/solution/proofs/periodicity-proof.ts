import type { Proof, ProofLine } from './proof';
import { buildCall, buildHighlight, buildSum } from '../../expression/builders';
import { getPrimaryForm } from '../../expression/display-number';
import { buildStandardAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { buildArgument, buildOutputAtAngle, F_OF_X } from '../../functions/function-expression';
import { FUNCTION_TABLE } from '../../functions/function-table';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import type { SolutionContext } from '../solution-context';

/** Proves f(x + T) = f(x). */
export function provePeriodicity({ trigFunction, printed, argument, quantities }: SolutionContext): Proof {
  const { fn, b, angleUnit } = trigFunction;
  const period = getPrimaryForm(quantities.period);
  const { periodDegrees } = FUNCTION_TABLE[fn];
  const shiftedX = buildSum(SYMBOLS.x, period);

  const lines: ProofLine[] = [
    {
      expression: buildOutputAtAngle(printed, buildArgument(printed, shiftedX)),
      reasonId: 'substitute',
      textValues: { formula: buildSum(SYMBOLS.x, SYMBOLS.period) },
    },
  ];
  if (argument.kind !== 'variable') {
    const angleChange = buildStandardAngle(b.getSign() * periodDegrees, angleUnit);
    lines.push({
      expression: buildOutputAtAngle(printed, buildSum(argument, angleChange)),
      reasonId: b.equals(PiPolynomial.ONE) ? 'reorder' : 'multiplyOut',
    });
  }
  lines.push(
    {
      expression: buildOutputAtAngle(printed, argument),
      reasonId: 'basePeriod',
      textValues: { fn, formula: buildStandardAngle(periodDegrees, angleUnit) },
    },
    { expression: buildHighlight(F_OF_X), reasonId: 'definition' },
  );
  return { claimId: 'periodic', textValues: { formula: period }, left: buildCall('f', shiftedX), lines };
}
