import { type CalculatorInputs, EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { createAppStorage } from '@/storage/app-storage';
import { createSqliteDriver } from '@/storage/sqlite-driver';

const FIRST_TIMESTAMP = Date.UTC(2020, 0, 15, 12);

/** Returns storage on a new, empty SQLite database in memory. */
export function createTestStorage() {
  return createAppStorage(createSqliteDriver(':memory:'));
}

/** Returns storage whose database does not open, because its directory does not exist. */
export function createUnavailableStorage() {
  return createAppStorage(createSqliteDriver('missing-directory/app'));
}

export function createCalculation(inputs: Partial<CalculatorInputs> = {}, createdAt = FIRST_TIMESTAMP) {
  return { inputs: { ...EMPTY_INPUTS, ...inputs }, createdAt };
}

/** Returns storage with one entry for each of `inputsList`, oldest first and `intervalMs` apart. */
export async function createStorageWithEntries(inputsList: Partial<CalculatorInputs>[], intervalMs = 1000) {
  const storage = createTestStorage();
  for (const [index, inputs] of inputsList.entries()) {
    await storage.calculations.saveCalculation(
      createCalculation(inputs, FIRST_TIMESTAMP + index * intervalMs),
    );
  }
  return storage;
}

/** Returns inputs that cycle through sin, cos and tan, and whose `xText` is their index. */
export function listNumberedInputs(entryCount: number): Partial<CalculatorInputs>[] {
  const functionNames = ['sin', 'cos', 'tan'] as const;
  return Array.from({ length: entryCount }, (_, index) => ({
    fn: functionNames[index % functionNames.length],
    xText: String(index),
  }));
}

/** Makes the next call of `methodName` on the calculation repository reject. */
export function rejectNextCall(storage, methodName) {
  jest.spyOn(storage.calculations, methodName).mockRejectedValueOnce(new Error('disk I/O error'));
}
