import { type AppStorage, createAppStorage } from '@/storage/app-storage';
import { type CalculationRepository } from '@/storage/calculation-repository';
import { type DatabaseDriver } from '@/storage/database';
import { type DirtyRaw } from '@nozbe/watermelondb';

import { createLokiDriver } from './loki-driver';
import { selectScenario } from './select-scenario';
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

interface StorageScenario {
  /** Returns the rows that replace the newest sample rows. */
  createNewestRows?: () => DirtyRaw[];
  overrideDriver?: (driver: DatabaseDriver) => Partial<DatabaseDriver>;
  overrideRepository?: (repository: CalculationRepository) => Partial<CalculationRepository>;
}

/** Values of the launch URL's `storage` parameter. */
const STORAGE_SCENARIOS: Record<string, StorageScenario> = {
  'unreadable-row': { createNewestRows: () => [{ ...createSampleRows(1)[0], fn: 'unknown' }] },
  'longest-inputs': {
    createNewestRows: () =>
      createSampleRows(2, [LONGEST_INPUTS, { ...LONGEST_INPUTS, mode: 'step', nText: '−1000' }]),
  },
  'open-fails': { overrideDriver: () => ({ openAdapter: rejectOperation }) },
  'slow-open': {
    overrideDriver: (driver) => ({
      openAdapter: () =>
        new Promise((resolve) => setTimeout(resolve, SLOW_OPEN_DELAY_MS)).then(driver.openAdapter),
    }),
  },
  'save-fails': { overrideRepository: () => ({ saveCalculation: rejectOperation }) },
  'delete-fails': {
    overrideRepository: () => ({ deleteEntry: rejectOperation, deleteAllEntries: rejectOperation }),
  },
  'next-page-fails': {
    overrideRepository: (repository) => ({
      fetchPage: (sort, cursor) => (cursor ? rejectOperation() : repository.fetchPage(sort)),
    }),
  },
};

/** The launch URL's `entries` parameter is the number of sample entries. */
export function createDevStorage(launchUrl: URL): AppStorage {
  const scenario = selectScenario(launchUrl, 'storage', STORAGE_SCENARIOS) ?? {};
  const sampleRows = createSampleRows(Number(launchUrl.searchParams.get('entries')));
  const newestRows = scenario.createNewestRows?.() ?? [];

  const driver = createLokiDriver([...newestRows, ...sampleRows.slice(newestRows.length)]);
  const { calculations, settings } = createAppStorage({ ...driver, ...scenario.overrideDriver?.(driver) });
  return { settings, calculations: { ...calculations, ...scenario.overrideRepository?.(calculations) } };
}
