import { DEGREE, FUNCTIONS, PI, Real, roundForDisplay } from './oracle';

const CONSTANTS = { pi: PI, infinity: new Real(Infinity) };
const EQUALITY_TOLERANCE = 1e-100;
/** Applies to `≈` before a formula with rounded operands. A lone decimal must be correctly rounded. */
const APPROXIMATION_TOLERANCE = 1e-3;

/** Returns the value of a numeric expression, with degrees converted to radians. `scope.f` evaluates f. */
export function evaluateExpression(expression, scope) {
  const evaluateOperand = (operand) => evaluateExpression(operand, scope);
  switch (expression.kind) {
    case 'number':
      return new Real(expression.digits);
    case 'scientific':
      return new Real(`${expression.mantissa}e${expression.exponent}`);
    case 'constant':
      return CONSTANTS[expression.name];
    case 'variable':
      return new Real(scope[expression.name]);
    case 'negation':
      return evaluateOperand(expression.operand).neg();
    case 'sum':
      return expression.rest.reduce(
        (sum, { operator, operand }) => sum.plus(evaluateOperand(operand).times(operator === '+' ? 1 : -1)),
        evaluateOperand(expression.first),
      );
    case 'product':
      return expression.factors.map(evaluateOperand).reduce((product, factor) => product.times(factor));
    case 'fraction':
      return evaluateOperand(expression.numerator).div(evaluateOperand(expression.denominator));
    case 'power':
      return evaluateOperand(expression.base).pow(expression.exponent);
    case 'radical':
      return evaluateOperand(expression.radicand).sqrt();
    case 'call':
      return (FUNCTIONS[expression.name] ?? scope.f)(evaluateOperand(expression.argument));
    case 'absolute':
      return evaluateOperand(expression.operand).abs();
    case 'degrees':
      return evaluateOperand(expression.operand).times(DEGREE);
    case 'parentheses':
    case 'highlight':
      return evaluateOperand(expression.operand);
    default:
      throw new TypeError(`expression must be numeric, received kind ${expression.kind}`);
  }
}

function removeHighlight(expression) {
  return expression.kind === 'highlight' ? expression.operand : expression;
}

function compareValues(left, right) {
  const difference = left.minus(right);
  const tolerance = Real.min(left.abs(), right.abs()).plus(1).times(EQUALITY_TOLERANCE);
  return difference.abs().lte(tolerance) ? 0 : difference.comparedTo(0);
}

function isDecimalLiteral({ kind, operand }) {
  if (['negation', 'degrees'].includes(kind)) return isDecimalLiteral(operand);
  return ['number', 'scientific'].includes(kind);
}

function getLiteralUnit({ kind, operand }) {
  if (kind === 'negation') return getLiteralUnit(operand);
  return kind === 'degrees' ? DEGREE : 1;
}

function isApproximation(value, expression, scope) {
  const approximation = evaluateExpression(expression, scope);
  if (!isDecimalLiteral(expression)) {
    return approximation.minus(value).abs().lte(value.abs().times(APPROXIMATION_TOLERANCE));
  }
  const unit = getLiteralUnit(expression);
  return roundForDisplay(value.div(unit)).times(unit).equals(approximation);
}

function isElement(value, set, scope) {
  if (set.kind === 'constant') return set.name === 'reals' && value.isFinite();
  if (set.kind === 'union') return set.items.some((item) => isElement(value, item, scope));
  const startComparison = compareValues(value, evaluateExpression(set.start, scope));
  const endComparison = compareValues(value, evaluateExpression(set.end, scope));
  if (startComparison === 0) return set.includesStart;
  if (endComparison === 0) return set.includesEnd;
  return startComparison > 0 && endComparison < 0;
}

function listComponents(expression) {
  if (expression.kind === 'interval') return [expression.start, expression.end];
  return expression.kind === 'tuple' ? expression.items : [expression];
}

function isLinkTrue(left, operator, right, scope) {
  if (operator === '∈') return isElement(evaluateExpression(left, scope), right, scope);
  if (operator === '≈') return isApproximation(evaluateExpression(left, scope), right, scope);
  const acceptedSigns = { '=': [0], '≠': [-1, 1], '<': [-1], '≤': [-1, 0], '>': [1], '≥': [0, 1] }[operator];
  const rightValues = listComponents(right).map((component) => evaluateExpression(component, scope));
  return listComponents(left).every((component, index) =>
    acceptedSigns.includes(compareValues(evaluateExpression(component, scope), rightValues[index])),
  );
}

/**
 * Checks every link of a relation against the last operand before it that is not an approximation. A decimal
 * after a formula with rounded operands must also be the rounded value of that formula.
 */
export function isRelationTrue({ first, rest }, scope) {
  let exactOperand = first;
  let previousOperand = first;
  return rest.every(({ operator, operand }) => {
    const right = removeHighlight(operand);
    const followsRoundedFormula = previousOperand !== exactOperand && isDecimalLiteral(right);
    const leftOperands = followsRoundedFormula ? [exactOperand, previousOperand] : [exactOperand];
    if (operator !== '≈') exactOperand = right;
    previousOperand = right;
    return leftOperands.every((left) => isLinkTrue(left, operator, right, scope));
  });
}
