import { type Area, type Bbox, type Coordinate, searchListings } from '@/shared/api';
import { coarsenPosition, GERMANY_BBOX, getAreaBbox, isInGermany } from '@/shared/geo';

const CANDIDATE_RADII_KM = [15, 30, 60, 120, 240];

/** Returns the closest view around `position` that holds every category the catalogue has. */
export async function findNearbyBbox(position: Coordinate): Promise<Bbox> {
  if (!isInGermany(position)) return GERMANY_BBOX;
  try {
    const expectedCount = await countCategories(undefined);
    for (const radiusKm of CANDIDATE_RADII_KM) {
      const area = buildNearbyArea(position, radiusKm);
      if ((await countCategories(area)) === expectedCount) return getAreaBbox(area);
    }
    return GERMANY_BBOX;
  } catch {
    // The result sheet reports that the server is unreachable.
    return getAreaBbox(buildNearbyArea(position));
  }
}

export function buildNearbyArea(
  position: Coordinate,
  radiusKm = Math.min(...CANDIDATE_RADII_KM),
): Area {
  return { type: 'radius', centre: coarsenPosition(position), radiusKm };
}

async function countCategories(area: Area | undefined): Promise<number> {
  const { countsByCategory } = await searchListings({ area });
  return Object.values(countsByCategory).filter((count) => count > 0).length;
}
