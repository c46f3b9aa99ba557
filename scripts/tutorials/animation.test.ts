import { createAnimation } from './animation';

const drawPosition = ({ x }) => `x=${x}`;
const drawHint = () => 'hint';
const drawResult = () => 'result';

// The title card lasts until 3 s, the first scene until 7 s and the second until 12 s.
const animation = createAnimation('Title', {
  illustration: '',
  initialState: { x: 0 },
  scenes: [
    { durationSec: 4, caption: 'First', layers: [drawPosition, drawHint] },
    {
      durationSec: 5,
      caption: 'Second',
      layers: [drawPosition],
      motion: { to: { x: 10 }, durationSec: 2, endLayers: [drawResult] },
    },
  ],
});

test('adds the title card to the duration of the scenes', () => {
  expect(animation.durationSec).toBe(12);
});

test('shows the title in the first frame', () => {
  expect(animation.drawFrame(0)).toContain('>Title<');
});

test('keeps a layer of consecutive scenes opaque during the transition', () => {
  expect(animation.drawFrame(7.2)).toContain('<g opacity="1">x=0</g>');
});

test('removes a layer that the next scene omits', () => {
  expect(animation.drawFrame(8)).not.toContain('hint');
});

test('ends a motion exactly on its target', () => {
  expect(animation.drawFrame(11)).toContain('>x=10<');
});

test('hides the end layers during the motion', () => {
  expect(animation.drawFrame(9)).not.toContain('result');
});

test('shows the end layers after the motion', () => {
  expect(animation.drawFrame(11)).toContain('result');
});

test('rejects a time past the end', () => {
  expect(() => animation.drawFrame(12)).toThrow('timeSec must be less than 12, received 12');
});
