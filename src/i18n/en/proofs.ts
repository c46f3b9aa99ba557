import type { ParityExclusion, ProofClaimId, ProofReasonId } from '@/math/solution/proofs/proof';

const claims = {
  even: { title: 'Symmetry', claim: 'f is even: its graph is symmetric about the y\u2011axis.' },
  odd: { title: 'Symmetry', claim: 'f is odd: its graph is symmetric about the origin.' },
  axisSymmetric: {
    title: 'Symmetry',
    claim: 'Its graph is still symmetric about the line {{formula}}.',
  },
  pointSymmetric: {
    title: 'Symmetry',
    claim: 'Its graph is still symmetric about the point {{formula}}.',
  },
  periodic: { title: 'Periodicity', claim: 'f repeats with period T\u00a0=\u00a0{{formula}}.' },
} as const satisfies Record<ProofClaimId, { title: string; claim: string }>;

const parityExclusions = {
  phaseAngle:
    'The {{fn}} is symmetric only about multiples of a quarter turn. At x\u00a0=\u00a00 the angle is {{formula}}, which isn’t one, so f is neither even nor odd.',
  verticalShift:
    'Without d, f would be odd. Adding {{formula}} moves its center off the origin, so f is neither even nor odd.',
} as const satisfies Record<ParityExclusion['causeId'], string>;

const reasons = {
  substitute: 'Put in {{formula}}',
  substituteReflection: 'Put in the mirrored x',
  multiplyOut: 'Multiply out',
  reorder: 'Reorder',
  simplify: 'Simplify',
  factorOutMinus: 'Factor out −1',
  shiftIdentity: '{{formula}}',
  evenFunction: '{{capitalizedFn}} is even',
  oddFunction: '{{capitalizedFn}} is odd',
  regroup: 'Add and subtract d',
  basePeriod: '{{capitalizedFn}} has period {{formula}}',
  definition: 'Definition of f',
} as const satisfies Record<ProofReasonId, string>;

export const proofs = { claims, parityExclusions, reasons } as const;
