import { type ListingDetail, resolveServerUrl } from '@/shared/api';

export function listAddressLines({ street, postcode, city }: ListingDetail): string[] {
  const town = postcode ? `${postcode} ${city}` : city;
  return street ? [street, town] : [town];
}

export function formatPostalAddress(listing: ListingDetail): string {
  return listAddressLines(listing).join(', ');
}

/** Returns the address of the public exposé, which needs no app. */
export function buildShareUrl(listingId: string): string {
  return resolveServerUrl(`/share/${listingId}`);
}
