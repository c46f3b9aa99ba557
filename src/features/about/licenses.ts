import licenseData from './licenses.json';

export interface PackageLicense {
  name: string;
  /** An SPDX expression. */
  licenseType: string;
  /** Indices into the paragraph table, which holds each distinct paragraph once. */
  paragraphIndices: number[];
}

/** `npm run licenses:generate` writes the JSON file. */
export const PACKAGE_LICENSES: PackageLicense[] = licenseData.packages;

export function getLicenseText({ paragraphIndices }: PackageLicense): string {
  return paragraphIndices.map((paragraphIndex) => licenseData.paragraphs[paragraphIndex]).join('\n\n');
}
