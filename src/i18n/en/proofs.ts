import type { ProofClaimId, ProofReasonId } from '@/math/solution/proofs/proof';

const claims = {
  even: { title: 'Symmetry', claim: 'f is even: its graph mirrors in the y-axis.' },
  odd: { title: 'Symmetry', claim: 'f is odd: its graph is symmetric about the origin.' },
  axisSymmetric: {
    title: 'Symmetry',
    claim: 'f is neither even nor odd, but its graph mirrors in the line {{formula}}.',
  },
  pointSymmetric: {
    title: 'Symmetry',
    claim: 'f is neither even nor odd, but its graph is symmetric about the point {{formula}}.',
  },
  periodic: { title: 'Periodicity', claim: 'f repeats every {{formula}}.' },
} as const satisfies Record<ProofClaimId, { title: string; claim: string }>;

const reasons = {
  substitute: 'Put in {{formula}}',
  multiplyOut: 'Multiply out',
  reorder: 'Reorder',
  simplify: 'Simplify',
  factorOutMinus: 'Factor out −1',
  shiftIdentity: '{{formula}}',
  evenFunction: '{{capitalizedFn}} is even',
  oddFunction: '{{capitalizedFn}} is odd',
  regroup: 'Regroup',
  basePeriod: '{{capitalizedFn}} has period {{formula}}',
  proved: 'Proved',
} as const satisfies Record<ProofReasonId, string>;

export const proofs = { claims, reasons } as const;
