export const menu = {
  label: 'Main menu',
  close: 'Close menu',
  tagline: 'Exact answers, step by step',
  calculator: 'Calculator',
  history: 'History',
  removeAds: 'Remove ads',
  community: 'Community',
  about: 'About',
} as const;
