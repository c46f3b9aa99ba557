import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';

import { createTestStorage } from '../../test/support/test-storage';

// WatermelonDB starts a queued writer from a timer.
jest.useFakeTimers();

test('returns the defaults from an empty database', async () => {
  const { settings } = createTestStorage();

  expect(await settings.readSettings()).toEqual({
    adsRemoved: false,
    historySort: 'newest',
    lastInputs: EMPTY_INPUTS,
  });
});

test('returns the latest value of a setting', async () => {
  const { settings } = createTestStorage();
  await settings.updateSettings({ adsRemoved: true });

  await settings.updateSettings({ adsRemoved: false });

  expect(await settings.readSettings()).toMatchObject({ adsRemoved: false });
});

test('keeps every change when updates of different settings overlap', async () => {
  const { settings } = createTestStorage();
  const lastInputs = { ...EMPTY_INPUTS, aText: '2' };

  const updates = Promise.all([
    settings.updateSettings({ adsRemoved: true }),
    settings.updateSettings({ historySort: 'function' }),
    settings.updateSettings({ lastInputs }),
  ]);
  await jest.runAllTimersAsync();
  await updates;

  expect(await settings.readSettings()).toEqual({ adsRemoved: true, historySort: 'function', lastInputs });
});

test('stores SQL in the last inputs as text', async () => {
  const { settings } = createTestStorage();
  const lastInputs = { ...EMPTY_INPUTS, xText: `"'); drop table settings; --` };

  await settings.updateSettings({ lastInputs });

  expect(await settings.readSettings()).toMatchObject({ lastInputs });
});
