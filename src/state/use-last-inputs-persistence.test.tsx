import { renderHook } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';
import { AppState } from 'react-native';

import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { ServicesContext } from '@/services/services-context';

import { calculatorInputsAtom, editInputsAtom } from './calculator-atoms';
import { useLastInputsPersistence } from './use-last-inputs-persistence';
import { createTestStorage, createUnavailableStorage } from '../../test/support/test-storage';

jest.useFakeTimers();

/** Mounts the hook with a new store, as a launch of the app does. */
function mountHook(storage) {
  const store = createStore();
  renderHook(useLastInputsPersistence, {
    wrapper: ({ children }) => (
      <ServicesContext value={{ storage }}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  return store;
}

test('restores the form after a restart', async () => {
  const storage = createTestStorage();
  const changes = { fn: 'cot', mode: 'step', cText: '30', xText: '3//', nText: '2', angleUnit: 'degrees' };
  mountHook(storage).set(editInputsAtom, changes);
  await jest.runAllTimersAsync();

  const store = mountHook(storage);
  await jest.runAllTimersAsync();

  expect(store.get(calculatorInputsAtom)).toEqual({ ...EMPTY_INPUTS, ...changes });
});

test('keeps text that is typed before the stored form is read', async () => {
  const storage = createTestStorage();
  await storage.settings.updateSettings({ lastInputs: { ...EMPTY_INPUTS, aText: '9', bText: '9' } });
  const store = mountHook(storage);

  store.set(editInputsAtom, { aText: '2' });
  await jest.runAllTimersAsync();

  expect(store.get(calculatorInputsAtom)).toEqual({ ...EMPTY_INPUTS, aText: '2' });
});

test('writes once for edits within the debounce interval', async () => {
  const storage = createTestStorage();
  const updateSpy = jest.spyOn(storage.settings, 'updateSettings');
  const store = mountHook(storage);

  store.set(editInputsAtom, { aText: '1' });
  store.set(editInputsAtom, { aText: '12' });
  await jest.runAllTimersAsync();

  expect(updateSpy).toHaveBeenCalledTimes(1);
});

test('writes without delay when the app moves to the background', async () => {
  const storage = createTestStorage();
  mountHook(storage).set(editInputsAtom, { aText: '2' });
  const [, appStateListener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  appStateListener('background');
  await jest.advanceTimersByTimeAsync(0);

  expect((await storage.settings.readSettings()).lastInputs.aText).toBe('2');
});

test('keeps the form when the database does not open', async () => {
  const store = mountHook(createUnavailableStorage());

  store.set(editInputsAtom, { aText: '2' });
  await jest.runAllTimersAsync();

  expect(store.get(calculatorInputsAtom).aText).toBe('2');
});
