export { calculator } from './calculator';
export { common } from './common';
export { proofs } from './proofs';
export { steps } from './steps';
