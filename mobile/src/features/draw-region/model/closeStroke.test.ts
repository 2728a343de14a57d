import { buildCircleRing, fillPolygon, isInsideRegion } from '@/shared/geo';

import { closeStroke, MAX_POLYGON_VERTEX_COUNT } from './closeStroke';
import regionCases from '../../../../../server/tests/fixtures/region-cases.json';

describe('the region cases that the server passes too', () => {
  it.each(regionCases)('classifies $name as $expected', ({ polygon, expected }) => {
    expect(closeStroke(polygon).errorCode ?? 'valid').toBe(expected);
  });

  it.each(regionCases.filter(({ expected }) => expected === 'valid'))(
    'finds the points inside $name',
    ({ polygon, inside, outside }) => {
      const region = fillPolygon(polygon);

      expect([...inside, ...outside].filter((point) => isInsideRegion(point, region))).toEqual(
        inside,
      );
    },
  );
});

describe('closeStroke', () => {
  it('simplifies a jagged stroke to the vertex limit', () => {
    const stroke = Array.from({ length: 2000 }, (_, index) => {
      const angle = (2 * Math.PI * index) / 2000;
      const radius = 0.5 + 0.01 * Math.sin(index * index);
      return [10 + radius * Math.cos(angle), 51 + radius * Math.sin(angle)];
    });

    expect(closeStroke(stroke).polygon.length).toBeLessThanOrEqual(MAX_POLYGON_VERTEX_COUNT);
  });

  it('drops a vertex that lies within 50 m of its edge', () => {
    const { polygon } = closeStroke([
      [10, 51],
      [10.05, 51.0003],
      [10.1, 51],
      [10.05, 51.1],
    ]);

    expect(polygon).toEqual([
      [10, 51],
      [10.1, 51],
      [10.05, 51.1],
    ]);
  });

  it('accepts a loop around a single site', () => {
    expect(closeStroke(buildCircleRing([10, 51], 0.15))).toHaveProperty('polygon');
  });
});
