/** Renders the app icons and the splash image from the logo's geometry. */
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_ACCENT, THEME_COLORS } from '@/ui/theme/colors';
import { LOGO } from '@/ui/theme/logo';

interface IconOptions {
  pixelSize?: number;
  tileColor?: string;
  cornerRadius?: number;
  curveColor?: string;
  /** Space around the tile, in view box units. */
  margin?: number;
}

const OPTIONS_BY_PATH: Record<string, IconOptions> = {
  'assets/icon.png': {},
  'assets/icon-dark.png': { tileColor: 'none', curveColor: THEME_COLORS.dark[BRAND_ACCENT].accent },
  'assets/icon-tinted.png': { tileColor: 'black' },
  // Android shows the central 72 dp of an adaptive icon's 108 dp.
  'assets/icon-foreground.png': { tileColor: 'none', margin: LOGO.size / 4 },
  'assets/splash-icon.png': { pixelSize: 512, cornerRadius: LOGO.cornerRadius },
  'dev/favicon.png': { pixelSize: 96, cornerRadius: LOGO.cornerRadius },
};

function renderIcon({
  pixelSize = 1024,
  tileColor = LOGO.tileColor,
  cornerRadius = 0,
  curveColor = LOGO.curveColor,
  margin = 0,
}: IconOptions): Buffer {
  const viewBoxSize = LOGO.size + 2 * margin;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${viewBoxSize} ${viewBoxSize}">
      <rect width="${LOGO.size}" height="${LOGO.size}" rx="${cornerRadius}" fill="${tileColor}" />
      <path d="${LOGO.curvePath}" fill="${curveColor}" fill-opacity="${LOGO.areaOpacity}"
        stroke="${curveColor}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" />
    </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render().asPng();
}

for (const [outputPath, options] of Object.entries(OPTIONS_BY_PATH)) {
  writeFileSync(outputPath, renderIcon(options));
}
