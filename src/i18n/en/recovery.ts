export const recovery = {
  error: {
    title: 'Something went wrong',
    description: 'This screen couldn’t be shown. Your saved calculations are safe.',
  },
  notFound: {
    title: 'Page not found',
    description: 'This link doesn’t lead anywhere. It may be mistyped or out of date.',
  },
} as const;
