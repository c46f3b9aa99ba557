// Usage: npm run tutorials:render [-- <tutorial id>...]
import { writeFile } from 'node:fs/promises';

import {
  findTutorial,
  getDrawnFunction,
  type Tutorial,
  TUTORIALS,
} from '@/features/tutorials/tutorial-catalog';
import { ACCENT_BY_FUNCTION, THEME_COLORS } from '@/ui/theme/colors';

import { ILLUSTRATION_SIZE } from './drawing/illustrations';
import { FRAME_SIZE } from './drawing/shapes';
import { encodeVideo } from './encode-video';
import { THUMBNAIL_DIRECTORY, VIDEO_DIRECTORY } from './output-directories';
import { rasterizeMarkup } from './rasterize-markup';
import { createTutorialAnimation } from './tutorial-animation';

function getTutorial(id: string): Tutorial {
  const tutorial = findTutorial(id);
  if (tutorial) return tutorial;
  const knownIds = TUTORIALS.map((record) => record.id).join(', ');
  throw new RangeError(`tutorial id must be one of ${knownIds}, received ${id}`);
}

async function renderTutorial(tutorial: Tutorial): Promise<void> {
  const animation = createTutorialAnimation(tutorial);
  const { accent, accentTint, surface } = THEME_COLORS.dark[ACCENT_BY_FUNCTION[getDrawnFunction(tutorial)]];

  const thumbnail = rasterizeMarkup(animation.illustration, {
    ...ILLUSTRATION_SIZE,
    accent,
    background: accentTint,
  });
  await writeFile(`${THUMBNAIL_DIRECTORY}/${tutorial.id}.png`, thumbnail.asPng());

  const videoPath = `${VIDEO_DIRECTORY}/${tutorial.url}`;
  await encodeVideo(animation, { ...FRAME_SIZE, accent, background: surface }, videoPath);
  console.log(`Wrote ${videoPath}, durationSec ${animation.durationSec}`);
}

async function renderTutorials(ids: string[]): Promise<void> {
  const tutorials = ids.length === 0 ? TUTORIALS : ids.map(getTutorial);
  for (const tutorial of tutorials) await renderTutorial(tutorial);
}

void renderTutorials(process.argv.slice(2));
