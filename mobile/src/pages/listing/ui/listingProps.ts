import type { FactValues } from '@/entities/listing';
import type { ListingDetail } from '@/shared/api';

export interface ListingProps {
  listing: ListingDetail;
  values: FactValues;
}
