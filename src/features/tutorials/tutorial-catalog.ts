import { FUNCTION_TABLE, type FunctionName } from '@/math/functions/function-table';

import tutorialRecords from './tutorials.json';

export type TutorialId = 'sine' | 'cosine' | 'tangent' | 'amplitude' | 'frequency';

export interface Tutorial {
  id: TutorialId;
  fn: 'sin' | 'cos' | 'tan' | 'general';
  title: string;
  /** Relative to `AppConfig.tutorialBaseUrl`. */
  url: string;
  durationSec: number;
}

export const TUTORIALS = tutorialRecords as Tutorial[];

export function findTutorial(id: string): Tutorial | undefined {
  return TUTORIALS.find((tutorial) => tutorial.id === id);
}

/** Returns the tutorials of `fn`, then the general ones. csc, sec and cot use those of their reciprocal. */
export function listTutorials(fn: FunctionName): Tutorial[] {
  const primaryFunction = FUNCTION_TABLE[fn].reciprocalOf ?? fn;
  return [
    ...TUTORIALS.filter((tutorial) => tutorial.fn === primaryFunction),
    ...TUTORIALS.filter((tutorial) => tutorial.fn === 'general'),
  ];
}

/** Returns the function that the video draws, which selects its accent color. */
export function getDrawnFunction({ fn }: Tutorial): FunctionName {
  return fn === 'general' ? 'sin' : fn;
}
