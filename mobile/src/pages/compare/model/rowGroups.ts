import { ECONOMY_KEYS, EQUIPMENT_KEYS, type FactKey, type ListKey } from '@/entities/listing';
import type { Category } from '@/shared/api';

type SectionName = 'keyFacts' | 'plan' | 'costs' | 'siteCosts' | 'building' | 'economy';

interface FactGroup {
  titleKey: `detail.section.${SectionName}` | 'compare.distances';
  factKeys: FactKey[];
}

/** One yes-or-no row for each entry that at least one listing has. */
interface ListGroup {
  titleKey: `detail.section.${ListKey | 'warehouseProcesses'}`;
  listKey: ListKey;
}

const DISTANCES: FactGroup = {
  titleKey: 'compare.distances',
  factKeys: ['motorwayKm', 'airportKm', 'railKm', 'portKm', 'parcelKm', 'fuelKm'],
};

const ECONOMY: FactGroup = { titleKey: 'detail.section.economy', factKeys: ECONOMY_KEYS };

const CERTIFICATES: ListGroup = {
  titleKey: 'detail.section.certificates',
  listKey: 'certificates',
};

export const ROW_GROUPS: Record<Category, (FactGroup | ListGroup)[]> = {
  park: [
    {
      titleKey: 'detail.section.keyFacts',
      factKeys: [
        'freeAreaM2',
        'largestPlotM2',
        'minDivisibleM2',
        'totalAreaM2',
        'operation247',
        'utilitiesConnected',
      ],
    },
    {
      titleKey: 'detail.section.siteCosts',
      factKeys: ['landPricePerM2', 'tradeTaxRate', 'propertyTaxRate'],
    },
    DISTANCES,
    {
      titleKey: 'detail.section.plan',
      factKeys: ['planStatus', 'landUse', 'siteCoverageRatio', 'maxBuildingHeightM'],
    },
    ECONOMY,
  ],
  property: [
    {
      titleKey: 'detail.section.keyFacts',
      factKeys: [
        'hallAreaM2',
        'ceilingHeightM',
        'docks',
        'availability',
        'minDivisibleM2',
        'officeAreaM2',
      ],
    },
    {
      titleKey: 'detail.section.costs',
      factKeys: [
        'offer',
        'rentPerM2',
        'serviceChargePerM2',
        'monthlyCostEur',
        'salePriceEur',
        'tradeTaxRate',
      ],
    },
    DISTANCES,
    {
      titleKey: 'detail.section.building',
      factKeys: [...EQUIPMENT_KEYS, 'floorLoadTPerM2', 'yearBuilt', 'landUse'],
    },
  ],
  provider: [
    {
      titleKey: 'detail.section.keyFacts',
      factKeys: ['serviceCount', 'sites', 'warehouseAreaM2', 'employeeCount'],
    },
    { titleKey: 'detail.section.services', listKey: 'services' },
    { titleKey: 'detail.section.industries', listKey: 'industries' },
    { titleKey: 'detail.section.processes', listKey: 'processes' },
    CERTIFICATES,
  ],
  warehouse: [
    {
      titleKey: 'detail.section.keyFacts',
      factKeys: [
        'freePallets',
        'freeM2',
        'palletPricePerMonth',
        'minTermMonths',
        'tempZone',
        'totalPallets',
      ],
    },
    DISTANCES,
    { titleKey: 'detail.section.warehouseProcesses', listKey: 'processes' },
    CERTIFICATES,
  ],
};
