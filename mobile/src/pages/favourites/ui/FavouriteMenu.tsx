import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListingPreview, openListing } from '@/entities/listing';
import { type IconName, ListRow, ModalSheet, RowGroup } from '@/shared/ui';

interface FavouriteMenuProps {
  listing: ListingPreview;
  onSelect: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function FavouriteMenu({
  listing,
  onSelect,
  onRemove,
  onClose,
}: FavouriteMenuProps): ReactElement {
  const { t } = useTranslation();

  function renderItem(icon: IconName, title: string, runAction: () => void): ReactElement {
    function chooseItem(): void {
      onClose();
      runAction();
    }
    return <ListRow icon={icon} title={title} onPress={chooseItem} />;
  }

  return (
    <ModalSheet title={listing.name} onClose={onClose}>
      <RowGroup>
        {renderItem('file-document-outline', t('favourites.menu.open'), () =>
          openListing(listing.id),
        )}
        {listing.status !== 'withdrawn' &&
          renderItem('compare-horizontal', t('favourites.menu.compare'), onSelect)}
        {renderItem('trash-can-outline', t('favourites.menu.remove'), onRemove)}
      </RowGroup>
    </ModalSheet>
  );
}
