export const calculator = {
  title: 'Calculator',
} as const;
