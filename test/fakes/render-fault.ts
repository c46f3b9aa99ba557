import { type AppConfig } from '@/services/services';

function throwRenderError(): never {
  throw new Error(RENDER_FAULT_MESSAGE);
}

export const RENDER_FAULT_MESSAGE = 'Simulated rendering error';

/** Returns a copy of `config` that makes About, the only reader of `appVersion`, throw while it renders. */
export function addRenderFault(config: AppConfig): AppConfig {
  return Object.defineProperty({ ...config }, 'appVersion', { get: throwRenderError, enumerable: false });
}
