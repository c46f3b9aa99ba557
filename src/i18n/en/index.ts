export { calculator } from './calculator';
export { common } from './common';
