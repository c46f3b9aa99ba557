/**
 * Writes the licenses of the packages that the app ships: those in the output of `npm run build:native`
 * and those with autolinked native code. With `--check`, fails instead if the written file is stale.
 */
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Types } from '@callstack/licenses';

import { type PackageLicense } from '@/features/about/licenses';

import { listAutolinkedPackages } from './autolinking';
import { listBundledSources, PLATFORMS } from './native-bundle';

const OUTPUT_PATH = 'src/features/about/licenses.json';

/** Captures the package name after the last `node_modules` of a path. */
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** In this scope, `LICENSE` covers only the code, and `LICENSE_FONT` covers the font files. */
const FONT_PACKAGE_SCOPE = '@expo-google-fonts/';

function listShippedPackages(): string[] {
  const packageNames = PLATFORMS.flatMap((platform) => [
    ...listBundledSources(platform).flatMap((source) => PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? []),
    ...listAutolinkedPackages(platform, '.'),
  ]);
  return [...new Set(packageNames)].sort();
}

function readLicenseText({ name, content, type, author, url }: Types.License): string {
  // Some packages declare a license but publish no license file.
  const text = content ?? [`Licensed under ${type}.`, author, url].filter(Boolean).join('\n\n');
  if (!name.startsWith(FONT_PACKAGE_SCOPE)) return text;
  return `${readFileSync(path.join('node_modules', name, 'LICENSE_FONT'), 'utf8')}\n\n${text}`;
}

/** Removes the line breaks inside each paragraph, so that it wraps to the width of a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

async function scanLicenses(): Promise<Types.License[]> {
  // The package exports this entry point for `import` only, and this script runs as CommonJS.
  const { scanDependencies } = await import('@callstack/licenses/node');
  const licensesByPackage = scanDependencies('package.json', () => ({
    includeTransitiveDependencies: true,
    includeOptionalDependencies: false,
    includeDevDependencies: false,
  }));
  return Object.values(licensesByPackage);
}

function formatLicenseData(scannedLicenses: Types.License[]): string {
  const paragraphs: string[] = [];
  const internParagraph = (paragraph: string): number => {
    if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
    return paragraphs.indexOf(paragraph);
  };

  const packages = listShippedPackages().map((name): PackageLicense => {
    const license = scannedLicenses.find((candidate) => candidate.name === name);
    assert(license?.type, `The shipped package ${name} declares no license`);
    const paragraphIndices = splitParagraphs(readLicenseText(license)).map(internParagraph);
    return { name, licenseType: license.type, paragraphIndices };
  });

  return `${JSON.stringify({ packages, paragraphs }, null, 2)}\n`;
}

async function generateLicenses(): Promise<void> {
  const { values: flags } = parseArgs({ options: { check: { type: 'boolean' } } });
  const licenseData = formatLicenseData(await scanLicenses());
  if (flags.check) {
    const isCurrent = readFileSync(OUTPUT_PATH, 'utf8') === licenseData;
    assert(isCurrent, `${OUTPUT_PATH} is stale: run npm run licenses:generate`);
  } else {
    writeFileSync(OUTPUT_PATH, licenseData);
  }
}

void generateLicenses();
