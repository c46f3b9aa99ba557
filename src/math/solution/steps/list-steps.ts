import { createDomainStep, createPoleFamilyStep } from './domain-steps';
import { createExtremumStep } from './extremum-step';
import { createIntervalStep } from './interval-step';
import { createKeyPointStep } from './key-point-step';
import {
  createAmplitudeStep,
  createMidlineStep,
  createPeriodStep,
  createPhaseShiftStep,
} from './parameter-steps';
import { createPointContext } from './point-context';
import { createRangeStep } from './range-step';
import { listSelectionSteps } from './selection-steps';
import type { Step } from './step';
import { listValueSteps } from './value-steps';
import { listZeroSteps } from './zero-steps';
import type { Solution } from '../solution';
import type { SolutionContext } from '../solution-context';

function listQuantitySteps(context: SolutionContext): (Step | null)[] {
  return [
    createPeriodStep(context),
    createAmplitudeStep(context),
    createMidlineStep(context),
    createPhaseShiftStep(context),
    createDomainStep(context),
    createRangeStep(context),
    ...listZeroSteps(context),
    createExtremumStep(context, 'maximum'),
    createExtremumStep(context, 'minimum'),
    createPoleFamilyStep(context),
  ];
}

/** Lists the steps that derive `result`, the quantities and the key points. */
export function listSteps(context: SolutionContext, result: Solution['result']): Step[] {
  const steps =
    result.mode === 'x'
      ? [...listValueSteps(createPointContext(context, result)), ...listQuantitySteps(context)]
      : [
          ...listQuantitySteps(context),
          createIntervalStep(context, result),
          ...listSelectionSteps(context, result),
        ];
  return [...steps, createKeyPointStep(context)].filter((step) => step !== null);
}
