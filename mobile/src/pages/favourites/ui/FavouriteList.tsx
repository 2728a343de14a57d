import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, View } from 'react-native';

import type { FavouriteEntry, Favourites } from '@/entities/favourite';
import type { ListingPreview } from '@/entities/listing';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { usePullToRefresh } from '@/shared/ui';

import { FavouriteMenu } from './FavouriteMenu';
import { FavouriteRow } from './FavouriteRow';
import { GroupHeader } from './GroupHeader';
import { ListStatus } from './ListStatus';
import { SelectableRow } from './SelectableRow';
import { type FavouriteGroup, groupByCategory } from '../model/groups';
import { type CompareSelection, getSelectionState } from '../model/useCompareSelection';
import { useRemoveFavourite } from '../model/useRemoveFavourite';

interface FavouriteListProps {
  favourites: Favourites;
  selection: CompareSelection;
}

export function FavouriteList({ favourites, selection }: FavouriteListProps): ReactElement {
  const styles = useStyles();
  const groups = useMemo(() => groupByCategory(favourites.entries), [favourites.entries]);
  const removeFavourite = useRemoveFavourite();
  const [menuListing, setMenuListing] = useState<ListingPreview | null>(null);
  const { refreshControl } = usePullToRefresh(favourites.refetch);

  function renderRow(entry: FavouriteEntry): ReactElement {
    return selection.isActive ? (
      <SelectableRow
        listing={entry.listing}
        state={getSelectionState(entry, selection.listings)}
        onToggle={selection.toggleListing}
      />
    ) : (
      <FavouriteRow
        listing={entry.listing}
        syncState={entry.syncState}
        onRemove={removeFavourite}
        onOpenMenu={setMenuListing}
      />
    );
  }

  return (
    <>
      <SectionList<FavouriteEntry, FavouriteGroup>
        sections={groups}
        keyExtractor={(entry) => entry.listing.id}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={7}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <ListStatus favourites={favourites} isSelecting={selection.isActive} />
        }
        renderSectionHeader={({ section }) => (
          <GroupHeader
            group={section}
            isDisabled={selection.listings.some(({ category }) => category !== section.key)}
          />
        )}
        renderItem={({ item, index, section }) => (
          <View
            style={[
              styles.frame,
              index === 0 && styles.firstFrame,
              index === section.data.length - 1 && styles.lastFrame,
            ]}
          >
            {renderRow(item)}
          </View>
        )}
      />
      {menuListing && (
        <FavouriteMenu
          listing={menuListing}
          onSelect={() => selection.startSelection([menuListing.id])}
          onRemove={() => removeFavourite(menuListing)}
          onClose={() => setMenuListing(null)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.md },
  // The rows of a virtualised list have no common parent, so each draws its part of the card.
  frame: {
    overflow: 'hidden',
    borderWidth: sizes.borderWidth,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    borderTopWidth: sizes.borderWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastFrame: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
