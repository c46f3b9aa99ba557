import { type RenderedImage, Resvg } from '@resvg/resvg-js';

import { type Size } from '@/math/plot/geometry';

const FONT_FILES = [
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/libertinus-serif/400Regular/LibertinusSerif_400Regular.ttf',
  '@expo-google-fonts/libertinus-serif/400Regular_Italic/LibertinusSerif_400Regular_Italic.ttf',
].map((modulePath) => require.resolve(modulePath));

export interface Canvas extends Size {
  background: string;
  /** The value of `currentColor`. */
  accent: string;
}

export function rasterizeMarkup(
  markup: string,
  { width, height, background, accent }: Canvas,
): RenderedImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" color="${accent}">${markup}</svg>`;
  return new Resvg(svg, { background, font: { loadSystemFonts: false, fontFiles: FONT_FILES } }).render();
}
