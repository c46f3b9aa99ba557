export const unitCircle = {
  description: 'Unit circle with the point at {{angle}}.',
  definitions: {
    sin: 'The sine is how high the point lies.',
    cos: 'The cosine is how far right the point lies.',
    tan: 'The tangent is the height at which the extended radius meets the vertical line beside the circle.',
    csc: 'The cosecant is the height at which the line that touches the circle at the point meets the y‑axis.',
    sec: 'The secant is how far right the line that touches the circle at the point meets the x‑axis.',
    cot: 'The cotangent is how far right the extended radius meets the horizontal line above the circle.',
  },
  periods: {
    degrees180: 'In each period the point goes halfway around the circle.',
    degrees360: 'In each period the point goes once around the circle.',
  },
  fullTurnsRemoved: 'Full turns change nothing, so they are left out.',
  positive: 'At {{angle}} the point is in quadrant {{quadrant}}, so the {{fn}} is positive.',
  negative: 'At {{angle}} the point is in quadrant {{quadrant}}, so the {{fn}} is negative.',
  onAxis: 'At {{angle}} the point is on an axis, and the {{fn}} is {{value}}.',
  atPole: 'At {{angle}} the two lines are parallel and never meet, so the {{fn}} is undefined.',
} as const;
