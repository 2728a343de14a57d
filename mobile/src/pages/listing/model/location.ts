import { describeFact, type Fact, type FactValues } from '@/entities/listing';
import type { Bbox, ListingDetail } from '@/shared/api';
import { getAreaBbox } from '@/shared/geo';
import type { MapMarker } from '@/shared/services';

const MAP_RADIUS_KM = 8;

interface SiteDistance extends Fact {
  name: string | null;
}

/** Returns the motorway and the POIs, nearest first. */
export function listSiteDistances(
  { site, pois }: ListingDetail,
  values: FactValues,
): SiteDistance[] {
  const motorway = {
    type: 'motorway',
    name: site.motorwayName,
    distanceKm: site.motorwayKm,
  } as const;
  return [motorway, ...pois]
    .sort((first, second) => Number(first.distanceKm) - Number(second.distanceKm))
    .flatMap(({ type, name }) => {
      const fact = describeFact(values, `${type}Km` as const);
      return fact ? { ...fact, name } : [];
    });
}

export function buildSiteMarker({ id, category, name, lon, lat }: ListingDetail): MapMarker {
  return { type: 'pin', key: [id, lon, lat].join(), category, label: name, coordinate: [lon, lat] };
}

export function getSiteBbox({ lon, lat }: ListingDetail): Bbox {
  return getAreaBbox({ type: 'radius', centre: [lon, lat], radiusKm: MAP_RADIUS_KM });
}
