export const about = {
  title: 'About',
  version: 'Version {{version}}',
  dataHeading: 'Your data',
  contentHeading: 'Content',
  facts: {
    localData: {
      title: 'Stays on this device',
      description:
        'Your calculations, history and settings. The app sends them nowhere unless you share a result. There is no account and no analytics.',
    },
    network: {
      title: 'Uses the internet',
      description:
        'Only videos, purchases, links and ads. Ads come from Google, are rated for all ages and aren’t personalized. To show them, Google receives your IP address and basic device details.',
    },
    math: {
      title: 'Math',
      description:
        'Answers, steps, proofs and graphs are worked out on this device from the standard definitions and identities of trigonometry.',
    },
    videos: {
      title: 'Video tutorials',
      description: 'Animations made for this app.',
    },
    fonts: {
      title: 'Fonts and icons',
      description: 'Text is set in Inter and math in Libertinus Serif. The icons are from Lucide.',
    },
  },
  privacyPolicy: 'Privacy policy',
  adPrivacyOptions: 'Ad privacy choices',
  adPrivacyOptionsFailed: 'Couldn’t open your ad privacy choices. Check your connection and try again.',
  licenses: {
    title: 'Licenses',
    introduction: 'This app is built with these open-source libraries and fonts.',
    detailTitle: 'License',
  },
} as const;
