import * as fc from 'fast-check';

import { parseReal } from './oracle';

const SEED = 20270109;

function createDigitsArbitrary(maxLength) {
  return fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: 1, maxLength, size: 'max' });
}

function joinParts(...parts) {
  return fc
    .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
    .map((texts) => texts.join(''));
}

const smallInteger = fc.integer({ min: 1, max: 12 }).map(String);

/** Textbook values, which produce standard angles, poles and touching zeros. */
const simpleMagnitude = fc.oneof(
  fc.constantFrom('1', '2'),
  smallInteger,
  joinParts(smallInteger, '/', fc.constantFrom('2', '3', '4', '6')),
  fc.integer({ min: 1, max: 48 }).map((multiple) => String(15 * multiple)),
  joinParts(createDigitsArbitrary(1), '.', createDigitsArbitrary(2)),
);

/** Up to 30 characters, which leaves room for a sign and π. */
const extremeMagnitude = fc.oneof(
  createDigitsArbitrary(30),
  joinParts(createDigitsArbitrary(6), '.', createDigitsArbitrary(23)),
  joinParts(createDigitsArbitrary(15), '/', smallInteger, createDigitsArbitrary(12)),
  joinParts(createDigitsArbitrary(6), '/', fc.constantFrom('2', '3', '4', '6')),
  joinParts(
    '.',
    fc.nat(26).map((zeroCount) => '0'.repeat(zeroCount)),
    createDigitsArbitrary(3),
  ),
);

function createInputsArbitrary(magnitude) {
  const rational = joinParts(fc.constantFrom('', '−'), magnitude);
  const value = joinParts(rational, fc.constantFrom('', '', '', 'π'));
  const factor = value.filter((text) => !parseReal(text).isZero());
  const angles = { radians: joinParts(rational, fc.constantFrom('', 'π', 'π')), degrees: rational };

  return fc.constantFrom('radians', 'degrees').chain((angleUnit) =>
    fc.record({
      fn: fc.constantFrom('sin', 'cos', 'tan', 'csc', 'sec', 'cot'),
      mode: fc.constantFrom('x', 'step'),
      aText: factor,
      bText: factor,
      cText: fc.oneof(fc.constant('0'), angles[angleUnit]),
      dText: fc.oneof(fc.constant('0'), value),
      xText: angles[angleUnit].filter((text) => parseReal(text).abs().lte(1e6)),
      nText: fc.integer({ min: -1000, max: 1000 }).map((n) => String(n).replace('-', '−')),
      shiftForm: fc.constantFrom('expanded', 'factored'),
      angleUnit: fc.constant(angleUnit),
    }),
  );
}

export const textbookInputs = createInputsArbitrary(simpleMagnitude);

export const anyInputs = fc.oneof(
  textbookInputs,
  createInputsArbitrary(fc.oneof(simpleMagnitude, extremeMagnitude)),
);

/** Runs `assertion` on `runCount` values of `arbitrary`, with a fixed seed. */
export function assertForAll(arbitrary, runCount, assertion) {
  fc.assert(fc.property(arbitrary, assertion), { seed: SEED, numRuns: runCount });
}
