import { t } from 'i18next';

import type { CardFacts, CardSite } from '@/shared/api';
import {
  formatArea,
  formatDistance,
  formatEuroPerM2,
  formatNumber,
  formatPercent,
  formatQuantity,
} from '@/shared/i18n';
import { joinParts } from '@/shared/lib';

import type { ListingPreview } from './listing';

interface KeyFigure {
  value: string;
  caption?: string;
}

function buildAreaFigure(areaM2: number | null, caption: string): KeyFigure | null {
  return areaM2 === null ? null : { value: formatArea(areaM2), caption };
}

/** Returns the primary figure of a listing, or null if none is known. */
export function getKeyFigure({ facts, site }: ListingPreview): KeyFigure | null {
  switch (facts.category) {
    case 'park':
      return (
        buildAreaFigure(facts.freeAreaM2, t('listing.figure.free')) ??
        buildAreaFigure(facts.totalAreaM2, t('listing.figure.total')) ??
        (site.tradeTaxRate === null
          ? null
          : { value: formatPercent(site.tradeTaxRate), caption: t('listing.figure.tradeTax') })
      );
    case 'property':
      return buildAreaFigure(facts.hallAreaM2, t('listing.figure.hall'));
    case 'provider':
      return facts.services.length === 0
        ? null
        : { value: t('listing.figure.services', { count: facts.services.length }) };
    case 'warehouse':
      return facts.freePallets === null
        ? buildAreaFigure(facts.freeM2, t('listing.figure.free'))
        : { value: formatNumber(facts.freePallets), caption: t('listing.figure.freePallets') };
  }
}

function describeMotorway({ motorwayName, motorwayKm }: CardSite): string {
  if (motorwayKm === null) return '';
  return t('listing.fact.motorway', {
    name: motorwayName ?? t('listing.fact.unnamedMotorway'),
    distance: formatDistance(motorwayKm),
  });
}

/** Returns the card's line of secondary facts, which is empty if none is known. */
export function describeCardFacts({ facts, site }: ListingPreview): string {
  switch (facts.category) {
    case 'park':
      return joinParts([
        facts.landUse.map((landUse) => t(`listing.landUseCode.${landUse}`)).join('/'),
        facts.landPricePerM2 !== null && formatEuroPerM2(facts.landPricePerM2),
        describeMotorway(site),
      ]);
    case 'property':
      return joinParts([
        facts.ceilingHeightM !== null &&
          t('listing.fact.height', { height: formatQuantity(facts.ceilingHeightM, 'm') }),
        facts.docks !== null && t('listing.fact.docks', { count: facts.docks }),
        facts.offer && t(`listing.offer.${facts.offer}`),
      ]);
    case 'provider':
      return joinParts([
        facts.industries[0] && t(`listing.industry.${facts.industries[0]}`),
        facts.sites !== null && t('listing.fact.sites', { count: facts.sites }),
      ]);
    case 'warehouse':
      return joinParts([
        facts.tempZone && t(`listing.tempZone.${facts.tempZone}`),
        facts.minTermMonths !== null && t('listing.fact.minTerm', { count: facts.minTermMonths }),
      ]);
  }
}

/** Explains why a large hall can match a search for a small one. */
export function describeDivisibility(facts: CardFacts): string | null {
  if (facts.category !== 'property' || facts.minDivisibleM2 === null) return null;
  if (facts.minDivisibleM2 === facts.hallAreaM2) return null;
  return t('listing.fact.divisibleFrom', { area: formatArea(facts.minDivisibleM2) });
}
