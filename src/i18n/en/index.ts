export { calculator } from './calculator';
export { common } from './common';
export { history } from './history';
export { proofs } from './proofs';
export { result } from './result';
export { spokenMath } from './spoken-math';
export { steps } from './steps';
export { tutorials } from './tutorials';
