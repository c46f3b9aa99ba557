import { act, render, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { type ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProviders } from '@/app-providers';
import { type Services } from '@/services/services';

import { createTestServices } from './create-test-services';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Long enough for WatermelonDB to start the writers that are queued behind another. */
const WRITE_QUEUE_DELAY_MS = 10;

export type User = ReturnType<typeof userEvent.setup>;

interface RenderOptions {
  initialUrl?: string;
  services?: Partial<Services>;
}

/** Runs the promise callbacks and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitForStorage() {
  await advanceTime(WRITE_QUEUE_DELAY_MS);
}

function createWrapper(services: Services) {
  return function Wrapper({ children }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  };
}

/** Launches the whole app with its real routes, on fake timers. */
export async function renderApp({ initialUrl = '/', services: overrides }: RenderOptions = {}) {
  const services = createTestServices(overrides);
  renderRouter('./src/app', { initialUrl, wrapper: createWrapper(services) });
  await advanceTime();
  return { user: userEvent.setup(), services };
}

/** Renders one component inside the app's providers, without a router, on fake timers. */
export async function renderComponent(element: ReactElement, overrides?: Partial<Services>) {
  const services = createTestServices(overrides);
  jest.useFakeTimers();
  render(<SafeAreaInsetsContext value={NO_INSETS}>{element}</SafeAreaInsetsContext>, {
    wrapper: createWrapper(services),
  });
  await advanceTime();
  return { user: userEvent.setup(), services };
}
