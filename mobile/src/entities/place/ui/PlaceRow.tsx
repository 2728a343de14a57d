import type { ReactElement } from 'react';

import type { Place } from '@/shared/api';
import { HighlightedText } from '@/shared/suggestions';
import { ListRow } from '@/shared/ui';

import { describePlaceLocation, getPlaceLabel } from '../model/place';

interface PlaceRowProps {
  place: Place;
  /** The typed text, whose matches are highlighted. */
  query: string;
  onPress: () => void;
}

export function PlaceRow({ place, query, onPress }: PlaceRowProps): ReactElement {
  return (
    <ListRow
      icon="map-marker-outline"
      title={<HighlightedText text={getPlaceLabel(place)} query={query} />}
      subtitle={describePlaceLocation(place)}
      onPress={onPress}
    />
  );
}
