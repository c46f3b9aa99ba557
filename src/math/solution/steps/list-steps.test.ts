import { findStep, solveInputs } from '../../../../test/reference/solve';
import { formatPlainText } from '../../expression/format-plain-text';

function formatSteps(fields) {
  return solveInputs(fields).steps.map(({ ruleId, lines }) => [ruleId, ...lines.map(formatPlainText)]);
}

/** Returns the steps before the period, which derive f(x). */
function formatValueSteps(fields) {
  const steps = formatSteps(fields);
  return steps.slice(
    0,
    steps.findIndex(([ruleId]) => ruleId === 'findPeriod'),
  );
}

test('derives the value and every quantity in x mode', () => {
  expect(formatSteps({ fn: 'cos', aText: '2', bText: '1/2', xText: '−π/3' })).toEqual([
    ['findAngle', 'θ = 1/2·(−π/3) = −π/6'],
    ['useReferenceAnglePositive', 'α = |−π/6| = π/6', 'cos(−π/6) = cos(π/6)'],
    ['readStandardValue', 'cos(π/6) = √3/2'],
    ['multiplyByAmplitude', 'f(−π/3) = 2·√3/2 = √3 ≈ 1.732051'],
    ['findPeriod', 'T = 2π/|1/2| = 4π ≈ 12.56637'],
    ['findAmplitude', '|a| = |2| = 2'],
    ['findFullDomain', 'x ∈ ℝ'],
    ['findBoundedRange', '−1 ≤ cos(1/2·x) ≤ 1', '−2 ≤ 2·cos(1/2·x) ≤ 2', 'f(x) ∈ [−2, 2]'],
    ['findZeros', 'cos(1/2·x) = 0', '1/2·x = π/2 + kπ', 'x = π + 2kπ'],
    ['findMaxima', 'cos(1/2·x) = 1', '1/2·x = 2kπ', 'x = 4kπ', 'f(x) = 2·1 = 2'],
    ['findMinima', 'cos(1/2·x) = −1', '1/2·x = π + 2kπ', 'x = 2π + 4kπ', 'f(x) = 2·(−1) = −2'],
    [
      'findKeyPoints',
      'T/4 = 4π/4 = π',
      'f(0) = 2·cos(0) = 2',
      'f(π) = 2·cos(π/2) = 0',
      'f(2π) = 2·cos(π) = −2',
      'f(3π) = 2·cos(3π/2) = 0',
      'f(4π) = 2·cos(2π) = 2',
    ],
  ]);
});

test('derives the interval and the values of k in step mode', () => {
  expect(formatSteps({ fn: 'tan', bText: '−2', mode: 'step', nText: '3', angleUnit: 'degrees' })).toEqual([
    ['findPeriod', 'T = 180°/|−2| = 90°'],
    ['findStretchFactor', '|a| = |1| = 1'],
    ['findRestrictedDomain', 'cos(−2·x) ≠ 0', '−2·x ≠ 90° + k·180°', 'x ≠ −45° − k·90°', 'x ≠ 45° + k·90°'],
    ['findFullRange', 'f(x) ∈ ℝ'],
    ['findZeros', 'tan(−2·x) = 0', '−2·x = k·180°', 'x = −k·90°', 'x = k·90°'],
    ['findPoles', 'x = 45° + k·90°'],
    ['findInterval', '[3·90°, 4·90°) = [270°, 360°)'],
    ['selectZeros', '270° ≤ k·90° < 360°', '3 ≤ k < 4', 'k = 3', 'x = 270°'],
    ['selectPoles', '270° ≤ 45° + k·90° < 360°', '2.5 ≤ k < 3.5', 'k = 3', 'x = 315°'],
    [
      'findKeyPoints',
      'T/4 = 90°/4 = 22.5°',
      'f(0°) = tan(0°) = 0',
      'f(22.5°) = tan(−45°) = −1',
      'f(67.5°) = tan(−135°) = 1',
      'f(90°) = tan(−180°) = 0',
    ],
  ]);
});

test.each([
  [{}, [['readStandardValue', 'sin(π/4) = √2/2', 'f(π/4) = √2/2 ≈ 0.707107']]],
  [
    { fn: 'sec', xText: '19π/6' },
    [
      ['removeFullTurns', 'φ = 19π/6 − 2π = 7π/6', 'sec(19π/6) = sec(7π/6)'],
      ['useReferenceAngleNegative', 'α = 7π/6 − π = π/6', 'sec(7π/6) = −sec(π/6)'],
      [
        'readReciprocalValue',
        'cos(π/6) = √3/2',
        'sec(π/6) = 1/(√3/2) = 2/√3 = 2√3/3',
        'f(19π/6) = −sec(π/6) = −2√3/3 ≈ −1.154701',
      ],
    ],
  ],
  [
    { aText: '3', bText: '2', dText: '1', xText: '2.5' },
    [
      ['findAngle', 'θ = 2·2.5 = 5'],
      ['useReferenceAngleNegative', 'α = 2π − 5 ≈ 1.283185', 'sin(5) = −sin(α)'],
      ['approximateValue', 'sin(α) ≈ 0.958924', 'sin(5) = −sin(α) ≈ −0.958924'],
      ['multiplyByAmplitude', '3·sin(5) ≈ −2.876773'],
      ['addVerticalShift', 'f(2.5) ≈ −2.876773 + 1 ≈ −1.876773'],
    ],
  ],
  [
    { fn: 'cos', dText: '−1', xText: '0.000001' },
    [
      ['approximateValue', 'cos(0.000001) ≈ 1'],
      ['addVerticalShift', 'f(0.000001) = cos(0.000001) − 1 ≈ −5·10⁻¹³'],
    ],
  ],
  [
    { fn: 'tan', aText: '2', xText: 'π' },
    [
      ['readAxisValue', '(cos(π), sin(π)) = (−1, 0)', 'tan(π) = 0/(−1) = 0'],
      ['multiplyByStretchFactor', 'f(π) = 2·0 = 0'],
    ],
  ],
  [{ fn: 'tan', xText: 'π/2' }, [['detectPole', 'cos(π/2) = 0']]],
  [
    { fn: 'tan', xText: '1.570796326795' },
    [['detectNearPole', '|cos(1.570796326795)| ≈ 1.03381·10⁻¹³ ≤ 10⁻¹²']],
  ],
])('derives f(x) for %j', (fields, expected) => {
  expect(formatValueSteps(fields)).toEqual(expected);
});

test.each([
  [{ cText: 'π/4', xText: '0' }, ['findAngle', 'θ = 0 + π/4 = π/4']],
  [{ fn: 'sec', xText: '1' }, ['approximateValue', 'sec(1) = 1/cos(1) ≈ 1.850816', 'f(1) ≈ 1.850816']],
  [{ aText: '2', xText: '1' }, ['multiplyByAmplitude', 'f(1) ≈ 2·0.841471 ≈ 1.682942']],
  [{ aText: '3', xText: '5' }, ['multiplyByAmplitude', 'f(5) = 3·sin(5) ≈ −2.876773']],
  [{ dText: '−1', xText: '0' }, ['addVerticalShift', 'f(0) = 0 − 1 = −1']],
  [
    { bText: '2', cText: '−π/3' },
    ['findZeros', 'sin(2·x − π/3) = 0', '2·x − π/3 = kπ', '2·x = π/3 + kπ', 'x = π/6 + kπ/2'],
  ],
  [
    { bText: '2', cText: '−π/3', shiftForm: 'factored' },
    ['findZeros', 'sin(2·(x − π/3)) = 0', '2·(x − π/3) = kπ', 'x − π/3 = kπ/2', 'x = π/3 + kπ/2'],
  ],
  [
    { fn: 'sec', dText: '2' },
    ['findZeroReferenceAngle', 'sec(α) = 2', 'cos(α) = 1/2', 'α = arccos(1/2) = π/3 ≈ 1.047198'],
  ],
  [{ aText: '2', dText: '−1' }, ['findQuadrantZeros', 'π − α = π − π/6 = 5π/6', 'x = 5π/6 + 2kπ']],
  [{ dText: '−1' }, ['findMidline', 'y = −1']],
  [{ bText: '2', cText: '−π/3' }, ['findPhaseShiftRight', 'h = −(−π/3)/2 = π/6 ≈ 0.523599']],
  [{ bText: '8', cText: '4', shiftForm: 'factored' }, ['findPhaseShiftLeft', 'h = −4']],
  [
    { fn: 'csc', aText: '2', dText: '1' },
    ['findSplitRange', '|csc(x)| ≥ 1', '|2·csc(x)| ≥ 2', '|f(x) − 1| ≥ 2', 'f(x) ∈ (−∞, −1] ∪ [3, ∞)'],
  ],
  [{ aText: '2', dText: '−1' }, ['isolateFunction', '2·sin(x) − 1 = 0', '2·sin(x) = 1', 'sin(x) = 1/2']],
  [{ aText: '3', dText: '1' }, ['findZeroReferenceAngle', 'sin(α) = 1/3', 'α = arcsin(1/3) ≈ 0.339837']],
  [{ aText: '3', dText: '1' }, ['findQuadrantZeros', 'x = π + arcsin(1/3) + 2kπ']],
  [{ dText: '1' }, ['findTouchingZeros', 'x = 3π/2 + 2kπ']],
  [{ aText: '3', dText: '5' }, ['excludeBoundedZeros', 'sin(x) ≠ −5/3']],
  [{ fn: 'sec' }, ['excludeSplitZeros', 'sec(x) ≠ 0']],
  [{ fn: 'sec' }, ['findLocalMaxima', 'sec(x) = −1', 'x = π + 2kπ', 'f(x) = −1']],
  [{ mode: 'step', nText: '1' }, ['selectZeros', '2π ≤ kπ < 4π', '2 ≤ k < 4', 'k = 2, 3', 'x = 2π, 3π']],
])('the steps for %j include %j', (fields, expected) => {
  expect(formatSteps(fields)).toContainEqual(expected);
});

test.each([
  ['useReferenceAnglePositive', { xText: '5π/6' }, 'α = π − θ'],
  ['useReferenceAngleNegative', { xText: '570', angleUnit: 'degrees' }, 'α = φ − 180°'],
  ['multiplyByAmplitude', { aText: '2' }, 'f(x) = a·sin(θ)'],
  ['multiplyByAmplitude', { aText: '2', dText: '1' }, 'a·sin(θ)'],
  ['addVerticalShift', { aText: '2', dText: '1' }, 'f(x) = a·sin(θ) + d'],
])('the rule of %s for %j is %s', (ruleId, fields, expected) => {
  expect(formatPlainText(findStep(fields, ruleId).rule)).toBe(expected);
});

test.each([
  ['findZeros', {}, ['integerIndex']],
  ['findZeros', { bText: '−2' }, ['divideByB', 'normalizedFamily']],
  ['findZeros', { cText: '−1' }, ['subtractC', 'integerIndex']],
  ['findZeros', { bText: '2', cText: '−1' }, ['subtractThenDivide', 'integerIndex']],
  ['findZeros', { bText: '2', cText: '−1', shiftForm: 'factored' }, ['divideThenSubtract', 'integerIndex']],
  ['multiplyByAmplitude', { aText: '3', xText: '5' }, ['unroundedValues']],
])('the notes of %s for %j are %j', (ruleId, fields, expected) => {
  expect(findStep(fields, ruleId).noteIds).toEqual(expected);
});
