export const invalidLink = {
  title: 'No result for this link',
  unreadable: 'The link doesn’t describe a calculation. Enter your values in the calculator instead.',
  invalidValues: 'Some of the values in the link aren’t valid. You can fix them in the calculator.',
  openCalculator: 'Open the calculator',
} as const;
