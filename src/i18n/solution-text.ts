import type { TFunction } from 'i18next';

import { formatPlainText } from '@/math/expression/format-plain-text';
import type { Quadrant } from '@/math/functions/angle-reduction';
import type { Proof, ProofLine } from '@/math/solution/proofs/proof';
import type { Step } from '@/math/solution/steps/step';
import type { TextValues } from '@/math/solution/text-values';

import { capitalizeText } from './capitalize-text';

export const QUADRANT_NUMERALS: Record<Quadrant, string> = { 1: 'I', 2: 'II', 3: 'III', 4: 'IV' };

type InterpolationValues = Record<keyof TextValues | 'capitalizedFn', string>;

function formatTextValues(
  t: TFunction,
  { fn, quadrant, formula, poles }: TextValues = {},
): InterpolationValues {
  const functionName = fn ? t(`common.functionNames.${fn}`) : '';
  return {
    fn: functionName,
    capitalizedFn: capitalizeText(functionName),
    quadrant: quadrant ? QUADRANT_NUMERALS[quadrant] : '',
    formula: formula ? formatPlainText(formula) : '',
    poles: poles ? formatPlainText(poles) : '',
  };
}

export function describeStep(t: TFunction, step: Step): { title: string; explanation: string } {
  const values = formatTextValues(t, step.textValues);
  const notes = (step.noteIds ?? []).map((noteId) => t(`steps.notes.${noteId}`, values));
  return {
    title: t(`steps.rules.${step.ruleId}.title`, values),
    explanation: [t(`steps.rules.${step.ruleId}.explanation`, values), ...notes].join(' '),
  };
}

export function describeProof(t: TFunction, proof: Proof): { title: string; claim: string } {
  const { claimId, textValues, parityExclusion } = proof;
  const title = t(`proofs.claims.${claimId}.title`);
  const claim = t(`proofs.claims.${claimId}.claim`, formatTextValues(t, textValues));
  if (!parityExclusion) return { title, claim };
  const cause = t(
    `proofs.parityExclusions.${parityExclusion.causeId}`,
    formatTextValues(t, parityExclusion.textValues),
  );
  return { title, claim: `${cause} ${claim}` };
}

export function describeProofReason(t: TFunction, line: ProofLine): string {
  return t(`proofs.reasons.${line.reasonId}`, formatTextValues(t, line.textValues));
}
