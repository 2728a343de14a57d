import { buildAreaShapes } from './region';

describe('buildAreaShapes', () => {
  it('splits a figure of eight into two shapes', () => {
    const polygon = [
      [9, 50],
      [11, 52],
      [11, 50],
      [9, 52],
    ];

    expect(buildAreaShapes({ type: 'polygon', polygon })).toHaveLength(2);
  });

  it('keeps a hole that the stroke circles the other way', () => {
    const outerRing = [
      [9, 50],
      [12, 50],
      [12, 53],
      [9, 53],
      [9, 50],
    ];
    const innerRing = [
      [10, 51],
      [10, 52],
      [11, 52],
      [11, 51],
      [10, 51],
    ];

    const shapes = buildAreaShapes({ type: 'polygon', polygon: [...outerRing, ...innerRing] });

    expect(shapes.map((shape) => shape.holes.length)).toEqual([1]);
  });

  it('keeps only the largest rings of a scribble', () => {
    const polygon = Array.from({ length: 200 }, (_, index) => [
      9 + index / 100,
      index === 0 || index === 199 ? 51 : 51 + (index % 2 ? 0.1 : -0.1),
    ]);

    expect(buildAreaShapes({ type: 'polygon', polygon })).toHaveLength(24);
  });
});
