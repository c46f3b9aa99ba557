/** Fails if a production bundle contains development or test code, and prints the size of each. */
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { getBytecodePath, listBundledSources, PLATFORMS } from './native-bundle';

const ENTRY_POINT = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/;
const BYTES_PER_MEGABYTE = 1_000_000;

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // If the format of the paths changed, the pattern would match nothing.
  assert(sources.includes(ENTRY_POINT), `The ${platform} source map does not list ${ENTRY_POINT}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(forbiddenSources.length === 0, `The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  const megabytes = statSync(getBytecodePath(platform)).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);
}
