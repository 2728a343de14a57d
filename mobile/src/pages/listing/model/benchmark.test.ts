import { buildBenchmark } from './benchmark';

function buildSite(tradeTaxRate, stateMedianTradeTaxRate, nationalMedianTradeTaxRate) {
  return { tradeTaxRate, stateMedianTradeTaxRate, nationalMedianTradeTaxRate };
}

describe('buildBenchmark', () => {
  it('gives the difference to each median, lowest median first', () => {
    expect(buildBenchmark(buildSite(430, 460, 380)).medians).toMatchObject([
      { scope: 'national', relation: 'above', differencePoints: 50 },
      { scope: 'state', relation: 'below', differencePoints: 30 },
    ]);
  });

  it('reports a rate that equals the median', () => {
    expect(buildBenchmark(buildSite(410, 410, 420)).medians[0].relation).toBe('equal');
  });

  it('leaves out an unknown median', () => {
    expect(buildBenchmark(buildSite(430, null, 380)).medians).toMatchObject([
      { scope: 'national' },
    ]);
  });

  it('returns null without a rate', () => {
    expect(buildBenchmark(buildSite(null, 460, 380))).toBeNull();
  });

  it.each([200, 400, 900])('leaves room for the label of a rate of %d', (rate) => {
    const { position } = buildBenchmark(buildSite(rate, 400, 400));

    expect(position).toBeGreaterThanOrEqual(25);
    expect(position).toBeLessThanOrEqual(75);
  });
});
