import { listTutorials } from './tutorial-catalog';

test.each([
  ['sin', 'sine'],
  ['cos', 'cosine'],
  ['tan', 'tangent'],
  ['csc', 'sine'],
  ['sec', 'cosine'],
  ['cot', 'tangent'],
])('lists for %s the %s tutorial and then the general ones', (fn, expectedFirstId) => {
  const ids = listTutorials(fn).map((tutorial) => tutorial.id);

  expect(ids).toEqual([expectedFirstId, 'amplitude', 'frequency']);
});
