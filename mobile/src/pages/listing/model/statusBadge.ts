import { t } from 'i18next';

import type { FactValues } from '@/entities/listing';
import type { ListingDetail, ParkFacts, ProviderFacts, ProviderProfile } from '@/shared/api';
import { formatDate } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

const PROFILE_LISTS = ['industries', 'services', 'processes'] as const;

interface StatusBadge {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

function isReadyToBuild({ planStatus, utilitiesConnected, freeAreaM2 }: ParkFacts): boolean {
  return planStatus === 'binding' && utilitiesConnected === true && Boolean(freeAreaM2);
}

/** As in the search, every chosen value must be present. An empty profile matches no provider. */
function matchesProfile(facts: ProviderFacts, profile: ProviderProfile): boolean {
  const checks = PROFILE_LISTS.flatMap((list) =>
    profile[list].map((chosenValue) => facts[list].some((value) => value === chosenValue)),
  );
  return checks.length > 0 && checks.every(Boolean);
}

function describeAvailability({ availability }: FactValues): StatusBadge | null {
  if (!availability) return null;
  return {
    label: availability.isImmediate
      ? t('detail.badge.availableNow')
      : t('detail.badge.availableFrom', { date: formatDate(availability.date) }),
  };
}

/** Returns the badge beside the category. Only an active listing shows its availability. */
export function chooseStatusBadge(
  { status, facts }: ListingDetail,
  values: FactValues,
  profile: ProviderProfile,
): StatusBadge | null {
  if (status === 'withdrawn') return null;
  if (status === 'reserved') return { label: t('listing.status.reserved'), tone: 'warning' };
  switch (facts.category) {
    case 'park':
      return isReadyToBuild(facts) ? { label: t('detail.badge.readyToBuild') } : null;
    case 'property':
      return describeAvailability(values);
    case 'provider':
      return matchesProfile(facts, profile)
        ? { label: t('detail.badge.matchesProfile'), tone: 'success', icon: 'check' }
        : null;
    case 'warehouse':
      return { label: t('detail.badge.managed') };
  }
}
