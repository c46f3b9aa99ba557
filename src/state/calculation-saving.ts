import { useLocalSearchParams } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';

import { useServices } from '@/services/services-context';
import { type CalculationRepository } from '@/storage/calculation-repository';
import { type Calculation } from '@/storage/calculation-row';

/** Increases with every saved calculation. A list that was loaded at a lower revision is outdated. */
export const historyRevisionAtom = atom(0);

const unsavedCalculationsAtom = atom<Calculation[]>([]);

/** Never rejects: a failure is recorded for `useSaveRetry`. */
export const saveCalculationAtom = atom(
  null,
  async (_get, set, repository: CalculationRepository, calculation: Calculation) => {
    set(unsavedCalculationsAtom, (unsaved) => unsaved.filter((other) => other !== calculation));
    try {
      await repository.saveCalculation(calculation);
      set(historyRevisionAtom, (revision) => revision + 1);
    } catch {
      set(unsavedCalculationsAtom, (unsaved) => [...unsaved, calculation]);
    }
  },
);

/**
 * Returns a callback that saves the calculation of the current Result route again, or null unless its save
 * failed. The route parameter `createdAt` identifies the calculation.
 */
export function useSaveRetry(): (() => void) | null {
  const { storage } = useServices();
  const { createdAt } = useLocalSearchParams();
  const saveCalculation = useSetAtom(saveCalculationAtom);
  const unsavedCalculations = useAtomValue(unsavedCalculationsAtom);

  const calculation = unsavedCalculations.find((unsaved) => unsaved.createdAt === Number(createdAt));
  return calculation ? () => void saveCalculation(storage.calculations, calculation) : null;
}
