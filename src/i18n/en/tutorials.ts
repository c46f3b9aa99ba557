export const tutorials = {
  screenTitle: 'Tutorial',
  moreTutorials: 'More tutorials',
  rowLabel: '{{title}}, {{duration}}, video',
  loading: 'Loading video…',
  failures: {
    offline: 'Videos need an internet connection.',
    playbackError: 'This video couldn’t be played.',
  },
  notFound: {
    title: 'Tutorial not found',
    description: 'This link doesn’t match any of the videos in the app.',
    action: 'Watch the first tutorial',
  },
  /** The text alternative of each video, which has no audio. */
  summaries: {
    sine: 'The sine of an angle is the height of its point on the unit circle. In one turn it rises from 0 to 1, falls to −1 and comes back to 0. Then it repeats.',
    cosine:
      'The cosine of an angle is how far right its point lies on the unit circle. In one turn it falls from 1 to −1 and comes back to 1. Then it repeats.',
    tangent:
      'The tangent is the sine divided by the cosine. Where the cosine is 0 it has no value: that is a pole, or vertical asymptote. It repeats every half turn.',
    amplitude:
      'The factor in front of the sine multiplies every height, and a negative factor also flips the wave. The amplitude is the distance from its middle to a peak.',
    frequency:
      'The frequency says how many waves fit into 2π. The period is the length of one wave, so twice the frequency gives half the period.',
  },
} as const;
