import { findNearestStopIndex, listStops } from './steps';

describe('listStops', () => {
  it.each([
    ['range', 'min', [null, 5, 10]],
    ['slider', 'max', [5, 10, null]],
    ['proximity', 'max', [5, 10]],
  ])('gives a %s control for a %s the stops %j', (control, bound, expected) => {
    expect(listStops({ control, bound, steps: [5, 10] })).toEqual(expected);
  });
});

describe('findNearestStopIndex', () => {
  it.each([
    [null, 0],
    [0, 1],
    [900, 2],
    [1_000_000, 3],
  ])('puts the value %j at index %i', (value, expected) => {
    expect(findNearestStopIndex([null, 500, 1000, 5000], value)).toBe(expected);
  });
});
