import { formatPlainText } from '@/math/expression/format-plain-text';

import { listSliderStops } from './slider-stops';
import { createState } from '../../../test/support/explore-state';

function listStopLabels(name, inputs) {
  const state = createState(inputs);
  const stops = listSliderStops(name, state.trigFunction, state.inputs[`${name}Text`]);
  return stops.map(({ equation }) => formatPlainText(equation)).join('; ');
}

test.each([
  ['a', 'a = −1/4; a = 1/4'],
  ['b', 'b = −1/4; b = 1/4'],
])('skips 0 for %s', (name, expectedLabels) => {
  expect(listStopLabels(name, {})).toContain(expectedLabels);
});

test.each([
  ['a', { aText: '1.7' }, 'a = 3/2; a = 1.7; a = 2'],
  ['a', { aText: '1.5' }, 'a = 1; a = 1.5; a = 2'],
  ['c', { cText: '10', angleUnit: 'degrees' }, 'c = 0°; c = 10°; c = 30°'],
])('has one stop of %s for the entered value in %j', (name, inputs, expectedLabels) => {
  expect(listStopLabels(name, inputs)).toContain(expectedLabels);
});
