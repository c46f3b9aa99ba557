export const common = {
  appName: 'Trig Calculator',
  openMenu: 'Open menu',
  back: 'Back',
  retry: 'Retry',
  tryAgain: 'Try again',
  undefinedAtPole: 'undefined (pole)',
  scrollFormula: 'Swipe for more',
  functionNames: {
    sin: 'sine',
    cos: 'cosine',
    tan: 'tangent',
    csc: 'cosecant',
    sec: 'secant',
    cot: 'cotangent',
  },
} as const;
