import { useIsFocused, useNavigation } from 'expo-router';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Favourites } from '@/entities/favourite';
import { useBackButton } from '@/shared/lib';
import { Button, type ButtonProps, Screen, showToast, TabHeader } from '@/shared/ui';

import { CompareBar } from './CompareBar';
import { FavouriteList } from './FavouriteList';
import { ReplaceSheet } from './ReplaceSheet';
import { useCompareSelection } from '../model/useCompareSelection';

function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!isHidden) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isHidden, navigation]);
}

export function FavouriteListScreen({ favourites }: { favourites: Favourites }): ReactElement {
  const { t } = useTranslation();
  const selection = useCompareSelection(favourites.entries);
  const { isActive, listings, overflowListing, endSelection } = selection;
  useHiddenTabBar(isActive);
  useBackButton(useIsFocused() && isActive, endSelection);

  function requestSelection(): void {
    if (selection.isPossible) return selection.startSelection([]);
    showToast({
      icon: 'compare-horizontal',
      title: t('favourites.selection.unavailable.title'),
      message: t('favourites.selection.unavailable.message'),
    });
  }

  const title = isActive
    ? t('favourites.selection.title', { count: listings.length })
    : t('common.tabs.favourites');
  const action: ButtonProps = isActive
    ? { label: t('common.cancel'), onPress: endSelection }
    : {
        label: t('favourites.selection.start'),
        icon: 'compare-horizontal',
        onPress: requestSelection,
      };

  return (
    <Screen
      header={
        <TabHeader title={title} action={<Button variant="outline" size="medium" {...action} />} />
      }
      footer={isActive && <CompareBar listings={listings} />}
    >
      <FavouriteList favourites={favourites} selection={selection} />
      {overflowListing && (
        <ReplaceSheet
          listings={listings}
          overflowListing={overflowListing}
          onDeselect={selection.toggleListing}
        />
      )}
    </Screen>
  );
}
