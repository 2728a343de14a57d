import { CATEGORIES, type Category, type Facts, type ListingDetail } from '@/shared/api';

const NAME_PREFIXES: Record<Category, string> = {
  park: 'Gewerbepark',
  property: 'Logistikhalle',
  provider: 'Spedition',
  warehouse: 'Kühllager',
};

const TOWNS = [
  { city: 'Dortmund', postcode: '44147', lon: 7.45, lat: 51.53 },
  { city: 'Lünen', postcode: '44532', lon: 7.52, lat: 51.61 },
  { city: 'Unna', postcode: '59425', lon: 7.69, lat: 51.54 },
  { city: 'Bochum', postcode: '44787', lon: 7.18, lat: 51.48 },
  { city: 'Hamm', postcode: '59065', lon: 7.82, lat: 51.68 },
  { city: 'Duisburg', postcode: '47051', lon: 6.76, lat: 51.43 },
  { city: 'Köln', postcode: '50667', lon: 6.96, lat: 50.94 },
];

/** Sizes grow with `townIndex`, so that tests can tell the fixtures of a category apart. */
function buildFacts(category: Category, townIndex: number): Facts {
  const sizeFactor = townIndex + 1;
  switch (category) {
    case 'park':
      return {
        category,
        totalAreaM2: 620_000,
        freeAreaM2: 62_000 * sizeFactor,
        largestPlotM2: 40_000,
        minDivisibleM2: 5000,
        landUse: ['gi'],
        planStatus: 'binding',
        planUrl: 'https://example.com/plan.pdf',
        siteCoverageRatio: 0.8,
        maxBuildingHeightM: 20,
        operation247: true,
        utilitiesConnected: true,
        landPricePerM2: 78,
        residentCompanies: ['Haarstrang Verpackungen'],
        localServices: ['fibre', 'canteen'],
      };
    case 'property':
      return {
        category,
        hallAreaM2: 10_000 * sizeFactor,
        officeAreaM2: 800,
        minDivisibleM2: 4000,
        ceilingHeightM: 8 + townIndex,
        docks: 12,
        sprinkler: true,
        heated: false,
        operation247: null,
        floorLoadTPerM2: 5,
        yearBuilt: 2021,
        landUse: ['ge'],
        energyCertificate: null,
        offer: 'rent',
        availableFrom: '2026-04-01',
        rentPerM2: 6.2,
        serviceChargePerM2: 1.1,
        salePriceEur: null,
      };
    case 'provider':
      return {
        category,
        industries: ['food', 'retail'],
        services: ['warehousing', 'groupage'],
        processes: ['cold_chain', 'picking'],
        certificates: ['ifs_logistics'],
        sites: sizeFactor,
        employeeCount: 240,
        warehouseAreaM2: 45_000,
      };
    case 'warehouse':
      return {
        category,
        freeM2: 900,
        freePallets: 1000 * sizeFactor,
        totalPallets: 12_000,
        tempZone: 'chilled',
        minTermMonths: 3,
        palletPricePerMonth: 14.5,
        processes: ['receiving', 'picking'],
        certificates: ['haccp'],
      };
  }
}

/** One listing of each category in each town, with ids such as `property-0`. */
export const LISTING_FIXTURES: ListingDetail[] = TOWNS.flatMap((town, townIndex) =>
  CATEGORIES.map((category, categoryIndex) => ({
    ...town,
    id: `${category}-${townIndex}`,
    category,
    name: `${NAME_PREFIXES[category]} ${town.city}`,
    lat: town.lat + categoryIndex * 0.005,
    street: 'Am Hafen 4',
    state: 'Nordrhein-Westfalen',
    status: 'active',
    description: 'Direkt an der Autobahn gelegen.',
    images: [`/media/${category}-01-1.webp`, `/media/${category}-01-2.webp`],
    thumbnail: `/media/${category}-01-1.webp`,
    source: 'Beispieldaten',
    updatedAt: '2027-01-07T10:00:00Z',
    facts: buildFacts(category, townIndex),
    site: {
      district: 'Kreis Unna',
      motorwayName: 'A 44',
      motorwayKm: 1.2 + townIndex,
      tradeTaxRate: 430,
      propertyTaxRate: 640,
      unemploymentRate: 7.2,
      averageWageEur: 41_000,
      gdpPerWorkerEur: 78_000,
      districtPopulation: 398_000,
      stateMedianTradeTaxRate: 460,
      nationalMedianTradeTaxRate: 380,
    },
    contacts: [
      {
        orgType: 'operator',
        organisation: 'Hellweg Standortservice',
        role: 'Vertrieb',
        phone: '030 23125 100',
        email: 'kontakt@example.com',
        website: 'https://example.com',
      },
    ],
    pois: [
      { type: 'fuel', name: 'Autohof Hellwegtor', distanceKm: 1.4 },
      { type: 'airport', name: 'Flughafen Dortmund', distanceKm: 7.1 + townIndex },
    ],
  })),
);
