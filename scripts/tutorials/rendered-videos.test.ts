import { readdirSync, readFileSync } from 'node:fs';

import { TUTORIALS } from '@/features/tutorials/tutorial-catalog';

import { VIDEO_DIRECTORY } from './output-directories';
import { createTutorialAnimation } from './tutorial-animation';

const MAX_FILE_SIZE_BYTES = 1_500_000;

/** Reads the version 0 movie header (ISO/IEC 14496-12). The offsets are relative to the box type. */
function readDurationSec(video: Buffer) {
  const headerOffset = video.indexOf('mvhd');
  const ticksPerSecond = video.readUInt32BE(headerOffset + 16);
  const tickCount = video.readUInt32BE(headerOffset + 20);
  return tickCount / ticksPerSecond;
}

test('has exactly one video file for each record', () => {
  const expectedFileNames = TUTORIALS.map((tutorial) => tutorial.url).sort();

  expect(readdirSync(VIDEO_DIRECTORY).sort()).toEqual(expectedFileNames);
});

describe.each(TUTORIALS)('$url', (tutorial) => {
  const readVideo = () => readFileSync(`${VIDEO_DIRECTORY}/${tutorial.url}`);

  test('has the duration that its record states', () => {
    expect(readDurationSec(readVideo())).toBe(tutorial.durationSec);
  });

  test('has the duration of its storyboard', () => {
    expect(readDurationSec(readVideo())).toBe(createTutorialAnimation(tutorial).durationSec);
  });

  test('lasts 45 to 90 seconds', () => {
    expect(tutorial.durationSec).toBeGreaterThanOrEqual(45);
    expect(tutorial.durationSec).toBeLessThanOrEqual(90);
  });

  test('is at most 1.5 MB', () => {
    expect(readVideo().byteLength).toBeLessThanOrEqual(MAX_FILE_SIZE_BYTES);
  });

  test('has its metadata before its media data, so that it can be streamed', () => {
    const video = readVideo();

    expect(video.indexOf('moov')).toBeLessThan(video.indexOf('mdat'));
  });
});
