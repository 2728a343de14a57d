import { createDraft, draftSchema } from './draft';

function listInvalidPaths(filters) {
  const { error } = draftSchema.safeParse(createDraft(filters));
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('draftSchema', () => {
  it('converts an unedited draft back to the same filters', () => {
    const filters = {
      maxPoiKm: { airport: 40 },
      park: { freeAreaM2: { min: 0 }, landUse: ['gi'], operation247: true },
      property: { offer: 'rent', availableBy: '2027-07-09', maxRentPerM2: 6.5 },
    };

    expect(draftSchema.parse(createDraft(filters))).toEqual(filters);
  });

  it('converts an empty draft to no filters', () => {
    expect(draftSchema.parse(createDraft({}))).toStrictEqual({});
  });

  it('reports min above max at max', () => {
    const filters = { park: { tradeTaxRate: { min: 400, max: 399 } } };

    expect(listInvalidPaths(filters)).toEqual(['park.tradeTaxRate.max']);
  });

  it('accepts min equal to max', () => {
    expect(listInvalidPaths({ park: { tradeTaxRate: { min: 400, max: 400 } } })).toEqual([]);
  });

  it('rejects text that is no number', () => {
    expect(listInvalidPaths({ park: { minPlotM2: '-5' } })).toEqual(['park.minPlotM2']);
  });
});
