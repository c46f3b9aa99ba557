import { renderApp } from './render-app';
import { createStorageWithEntries, listNumberedInputs } from './test-storage';

/** The spoken functions of the rows of `renderNumberedEntries()`. */
export const NEWEST_FIRST_FUNCTIONS = ['tangent of x', 'cosine of x', 'sine of x'];

export function renderHistory(storage, otherServices = {}) {
  return renderApp({ initialUrl: '/history', services: { storage, ...otherServices } });
}

export async function renderNumberedEntries(entryCount = 3, otherServices = {}) {
  const storage = await createStorageWithEntries(listNumberedInputs(entryCount));
  const { user, services } = await renderHistory(storage, otherServices);
  return { user, services, storage };
}
