import { isStraightStroke } from './isStraightStroke';

it.each([
  ['no points', [], true],
  [
    'one repeated point',
    [
      [5, 5],
      [5, 5],
    ],
    true,
  ],
  [
    'a shaky diagonal',
    [
      [0, 0],
      [103, 98],
      [198, 202],
      [300, 300],
    ],
    true,
  ],
  [
    'a line rubbed back and forth',
    [
      [100, 0],
      [200, 1],
      [0, 2],
      [190, 0],
    ],
    true,
  ],
  [
    'a narrow loop along a motorway',
    [
      [0, 0],
      [300, 0],
      [300, 20],
      [0, 20],
    ],
    false,
  ],
])('detects whether a stroke of %s is straight', (_name, pairs, expected) => {
  expect(isStraightStroke(pairs.map(([x, y]) => ({ x, y })))).toBe(expected);
});
