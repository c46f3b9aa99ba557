import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import { type Animation } from './animation';
import { type Canvas, rasterizeMarkup } from './rasterize-markup';

const FRAMES_PER_SECOND = 30;
/** Keyframes are most of a file's size. A seek decodes from the previous one. */
const KEYFRAME_INTERVAL_SEC = 5;

function listFfmpegArguments({ width, height }: Canvas, outputPath: string): string[] {
  const options = [
    '-y -loglevel error',
    `-f rawvideo -pixel_format rgba -video_size ${width}x${height} -framerate ${FRAMES_PER_SECOND} -i pipe:0`,
    // ffmpeg converts with BT.601 by default, but players decode 720p with BT.709, which shifts the colors.
    '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    '-c:v libx264 -profile:v high -level 3.1 -pix_fmt yuv420p -crf 23',
    `-g ${KEYFRAME_INTERVAL_SEC * FRAMES_PER_SECOND} -movflags +faststart`,
  ];
  return [...options.flatMap((line) => line.split(' ')), outputPath];
}

/** Yields the RGBA pixels of each frame. A frame equal to the previous one is not rasterized again. */
function* generateFrames(animation: Animation, canvas: Canvas): Generator<Buffer> {
  let frame: { markup: string; pixels: Buffer } | undefined;
  for (let frameIndex = 0; frameIndex < animation.durationSec * FRAMES_PER_SECOND; frameIndex += 1) {
    const markup = animation.drawFrame(frameIndex / FRAMES_PER_SECOND);
    if (frame?.markup !== markup) frame = { markup, pixels: rasterizeMarkup(markup, canvas).pixels };
    yield frame.pixels;
  }
}

/** Writes `animation` as an H.264 MP4 without audio. Requires `ffmpeg` on `PATH`. */
export async function encodeVideo(animation: Animation, canvas: Canvas, outputPath: string): Promise<void> {
  const ffmpeg = spawn('ffmpeg', listFfmpegArguments(canvas, outputPath), {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(generateFrames(animation, canvas), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while writing ${outputPath}`);
}
