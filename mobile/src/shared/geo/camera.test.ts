import { containsBbox, GERMANY_BBOX, normalizeBbox } from './bbox';
import { cropBounds, fitBounds } from './camera';
import { calculateZoom, convertViewPoint, projectBbox } from './mercator';

const SIZE = { width: 390, height: 700 };
const PADDING = { top: 140, bottom: 300, horizontal: 16 };

describe('fitBounds', () => {
  it('returns bounds with the aspect ratio of the view', () => {
    const { width, height } = projectBbox(fitBounds(GERMANY_BBOX, SIZE, PADDING));

    expect(width / height).toBeCloseTo(SIZE.width / SIZE.height);
  });

  it('keeps the target inside the padding', () => {
    const uncoveredBounds = cropBounds(fitBounds([7, 51, 8, 52], SIZE, PADDING), SIZE, PADDING);

    expect(containsBbox(uncoveredBounds, [7, 51.0001, 8, 51.9999])).toBe(true);
  });

  it('stops at zoom 18 for a single point', () => {
    const bounds = fitBounds([7, 51, 7, 51], SIZE, PADDING);

    expect(Math.floor(calculateZoom(bounds, SIZE.width))).toBe(18);
  });
});

describe('convertViewPoint', () => {
  it('interpolates latitude in Mercator, not linearly', () => {
    const [, lat] = convertViewPoint({ x: 195, y: 350 }, GERMANY_BBOX, SIZE);

    expect(lat).toBeCloseTo(51.32, 2);
  });
});

describe('normalizeBbox', () => {
  it('gives a view across the antimeridian every longitude', () => {
    expect(normalizeBbox([170, 10, -170, 20])).toEqual([-180, 10, 180, 20]);
  });
});
