import type {
  ListingDetail,
  ParkFacts,
  PoiType,
  PropertyFacts,
  ProviderFacts,
  SiteFacts,
  WarehouseFacts,
} from '@/shared/api';

export interface Availability {
  date: string;
  isImmediate: boolean;
}

interface DerivedFacts extends Record<`${PoiType}Km`, number> {
  availability: Availability | null;
  monthlyRentEur: number | null;
  monthlyCostEur: number | null;
  serviceCount: number | null;
}

/** The facts of a listing of any category. Those of the other categories are missing. */
export type FactValues = Partial<
  ParkFacts &
    Omit<PropertyFacts, 'availableFrom'> &
    ProviderFacts &
    WarehouseFacts &
    SiteFacts &
    DerivedFacts
>;

function derivePropertyFacts(facts: PropertyFacts, now: Date): FactValues {
  const { availableFrom: date, hallAreaM2, rentPerM2, serviceChargePerM2 } = facts;
  const availability = date ? { date, isImmediate: new Date(`${date}T00:00:00`) <= now } : null;
  if (hallAreaM2 === null || rentPerM2 === null) return { availability };
  return {
    availability,
    monthlyRentEur: Math.round(hallAreaM2 * rentPerM2),
    monthlyCostEur:
      serviceChargePerM2 === null
        ? null
        : Math.round(hallAreaM2 * (rentPerM2 + serviceChargePerM2)),
  };
}

export function collectFactValues(
  { facts, site, pois }: ListingDetail,
  now = new Date(),
): FactValues {
  return {
    ...facts,
    ...site,
    ...Object.fromEntries(pois.map(({ type, distanceKm }) => [`${type}Km`, distanceKm])),
    ...(facts.category === 'property' && derivePropertyFacts(facts, now)),
    // An empty list means that the services are unknown, not that there are none.
    ...(facts.category === 'provider' && { serviceCount: facts.services.length || null }),
  };
}
