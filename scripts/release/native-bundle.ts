/** Reads the output of `npm run build:native`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export function getBytecodePath(platform: Platform): string {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

/** Returns the bundled modules as paths from the project root, such as `/src/app-root.tsx`. */
export function listBundledSources(platform: Platform): string[] {
  return JSON.parse(readFileSync(`${getBytecodePath(platform)}.map`, 'utf8')).sources;
}
