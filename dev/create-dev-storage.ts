import { type AppStorage, createAppStorage } from '@/storage/app-storage';
import { type CalculationRepository } from '@/storage/calculation-repository';
import { type DatabaseDriver } from '@/storage/database';
import { type DirtyRaw } from '@nozbe/watermelondb';

import { createLokiDriver } from './loki-driver';
import { createSampleRows } from '../test/fakes/sample-rows';

const SLOW_OPEN_DELAY_MS = 10_000;

const LONGEST_INPUTS = {
  aText: '−123456789012345/67890123456789π',
  bText: '12345678901234567890123456789012',
  cText: '−123456789012345/67890123456789π',
  dText: '0.123456789012345678901234567891',
  xText: '999999.9999999999999999999999999',
};

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('The storage parameter of the launch URL makes this operation fail'));
}

function createSeedRows(scenario: string | null, entryCount: number): DirtyRaw[] {
  const rows = createSampleRows(entryCount);
  switch (scenario) {
    case 'unreadable-row':
      return [{ ...createSampleRows(1)[0], fn: 'unknown' }, ...rows.slice(1)];
    case 'longest-inputs':
      return [
        ...createSampleRows(2, [LONGEST_INPUTS, { ...LONGEST_INPUTS, mode: 'step', nText: '−1000' }]),
        ...rows.slice(2),
      ];
    default:
      return rows;
  }
}

function createDriverOverrides(scenario: string | null, driver: DatabaseDriver): Partial<DatabaseDriver> {
  switch (scenario) {
    case 'open-fails':
      return { openAdapter: rejectOperation };
    case 'slow-open':
      return {
        openAdapter: () =>
          new Promise((resolve) => setTimeout(resolve, SLOW_OPEN_DELAY_MS)).then(driver.openAdapter),
      };
    default:
      return {};
  }
}

function createRepositoryOverrides(
  scenario: string | null,
  repository: CalculationRepository,
): Partial<CalculationRepository> {
  switch (scenario) {
    case 'save-fails':
      return { saveCalculation: rejectOperation };
    case 'delete-fails':
      return { deleteEntry: rejectOperation, deleteAllEntries: rejectOperation };
    case 'next-page-fails':
      return { fetchPage: (sort, cursor) => (cursor ? rejectOperation() : repository.fetchPage(sort)) };
    default:
      return {};
  }
}

/** Reads the query parameters `entries`, the number of sample entries, and `storage`, a scenario name. */
export function createDevStorage(query: URLSearchParams): AppStorage {
  const scenario = query.get('storage');
  const driver = createLokiDriver(createSeedRows(scenario, Number(query.get('entries'))));
  const { calculations, settings } = createAppStorage({
    ...driver,
    ...createDriverOverrides(scenario, driver),
  });
  return {
    settings,
    calculations: { ...calculations, ...createRepositoryOverrides(scenario, calculations) },
  };
}
