import { type Expression } from '@/math/expression/expression';

import { drawFormula } from './formula';
import { COLORS, drawDisc, drawLine, STROKES, TINT_OPACITY } from './shapes';
import { drawText } from './text';
import { type Layer } from '../storyboard';

// A worked example fills the right half of the frame: the problem, then three numbered steps.

const LEFT_X = 650;
const RIGHT_X = 1240;
const PROBLEM_Y = 195;
const DIVIDER_Y = 272;
const FIRST_STEP_Y = 355;
const STEP_SPACING = 135;
const BADGE_RADIUS = 30;

export const EXAMPLE_GRAPH_RECT = { x: 112, y: 150, width: 420, height: 440 };

export function createProblem(expression: Expression): Layer {
  return () =>
    drawFormula(expression, { x: LEFT_X, y: PROBLEM_Y }, { anchor: 'start' }) +
    drawLine({ x: LEFT_X, y: DIVIDER_Y }, { x: RIGHT_X, y: DIVIDER_Y }, STROKES.axis);
}

export function createStep(stepNumber: 1 | 2 | 3, expression: Expression): Layer {
  const y = FIRST_STEP_Y + (stepNumber - 1) * STEP_SPACING;
  const badgeX = LEFT_X + BADGE_RADIUS;
  return () =>
    drawDisc({ x: badgeX, y }, BADGE_RADIUS, COLORS.accent, TINT_OPACITY) +
    drawText(String(stepNumber), { x: badgeX, y: y + 13 }, 36, COLORS.accent) +
    drawFormula(expression, { x: badgeX + BADGE_RADIUS + 22, y }, { anchor: 'start' });
}
