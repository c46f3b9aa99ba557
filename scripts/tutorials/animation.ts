import { ILLUSTRATION_SIZE } from './drawing/illustrations';
import { FRAME_CENTER_X, transformMarkup } from './drawing/shapes';
import { drawText } from './drawing/text';
import { computeProgress, interpolateState } from './interpolation';
import { type AnimationState, type Layer, type Scene, type Storyboard } from './storyboard';

const TITLE_DURATION_SEC = 3;
const FADE_DURATION_SEC = 0.3;
/** The viewer starts to read the caption before anything moves. */
const MOTION_START_SEC = 1.2;

export interface Animation {
  durationSec: number;
  illustration: string;
  /** Returns the SVG markup of the frame at `timeSec`, which is in [0, `durationSec`). */
  drawFrame: (timeSec: number) => string;
}

/** What is visible when a scene ends. */
interface Keyframe<State> {
  state: State;
  caption: string;
  layers: Layer<State>[];
}

function applyOpacity(markup: string, opacity: number): string {
  return opacity === 0 ? '' : `<g opacity="${opacity}">${markup}</g>`;
}

function drawCaption(caption: string): string {
  return drawText(caption, { x: FRAME_CENTER_X, y: 92 }, 52);
}

function drawTitleCard(title: string, illustration: string): string {
  const scale = 2;
  const origin = { x: FRAME_CENTER_X - (scale * ILLUSTRATION_SIZE.width) / 2, y: 100 };
  return transformMarkup(illustration, origin, scale) + drawText(title, { x: FRAME_CENTER_X, y: 560 }, 84);
}

/** `timeSec` is relative to the start of `scene`. */
function drawScene<State extends AnimationState>(
  scene: Scene<State>,
  previous: Keyframe<State>,
  timeSec: number,
): string {
  const { caption, layers, motion } = scene;
  const state = motion
    ? interpolateState(
        previous.state,
        motion.to,
        computeProgress(timeSec, MOTION_START_SEC, motion.durationSec),
      )
    : previous.state;
  const motionEndSec = MOTION_START_SEC + (motion?.durationSec ?? 0);
  const exitOpacity = 1 - computeProgress(timeSec, 0, FADE_DURATION_SEC);
  const entryOpacity = computeProgress(timeSec, FADE_DURATION_SEC, FADE_DURATION_SEC);
  const endOpacity = computeProgress(timeSec, motionEndSec, FADE_DURATION_SEC);
  const exitingLayers = previous.layers.filter((layer) => !layers.includes(layer));

  return [
    applyOpacity(drawCaption(previous.caption), exitOpacity),
    applyOpacity(drawCaption(caption), entryOpacity),
    ...exitingLayers.map((layer) => applyOpacity(layer(state), exitOpacity)),
    ...layers.map((layer) => applyOpacity(layer(state), previous.layers.includes(layer) ? 1 : entryOpacity)),
    ...(motion?.endLayers ?? []).map((layer) => applyOpacity(layer(state), endOpacity)),
  ].join('');
}

function getEndKeyframe<State>(
  { caption, layers, motion }: Scene<State>,
  startState: State,
): Keyframe<State> {
  return {
    state: { ...startState, ...motion?.to },
    caption,
    layers: [...layers, ...(motion?.endLayers ?? [])],
  };
}

/** Returns the animation that shows a title card and then the scenes of `storyboard`. */
export function createAnimation<State extends AnimationState>(
  title: string,
  storyboard: Storyboard<State>,
): Animation {
  const { illustration, initialState, scenes } = storyboard;
  const titleCard = drawTitleCard(title, illustration);
  const durationSec = scenes.reduce((total, scene) => total + scene.durationSec, TITLE_DURATION_SEC);

  function drawFrame(timeSec: number): string {
    if (timeSec < TITLE_DURATION_SEC) return titleCard;
    let previous: Keyframe<State> = { state: initialState, caption: '', layers: [() => titleCard] };
    let startSec = TITLE_DURATION_SEC;
    for (const scene of scenes) {
      if (timeSec < startSec + scene.durationSec) return drawScene(scene, previous, timeSec - startSec);
      previous = getEndKeyframe(scene, previous.state);
      startSec += scene.durationSec;
    }
    throw new RangeError(`timeSec must be less than ${durationSec}, received ${timeSec}`);
  }

  return { durationSec, illustration, drawFrame };
}
