import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { CategorySegments } from '@/entities/listing';
import { buildPlaceArea, usePlaceSuggestions } from '@/entities/place';
import { DEFAULT_RADIUS_KM, updateSearch } from '@/entities/search';
import { getSingleCategory, runSearch, useSearchOutsideMap } from '@/features/run-search';
import { CATEGORIES, type Category, type Place, useIsOnline } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Screen, ScreenScrollView, TabHeader } from '@/shared/ui';

import { SearchField } from './SearchField';
import { SearchOverview } from './SearchOverview';
import { SuggestionList } from './SuggestionList';
import { useListingSuggestions } from '../api/useListingSuggestions';

export function SearchPage(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const search = useSearchOutsideMap();
  const category = getSingleCategory(search.categories);
  const inputRef = useRef<TextInput>(null);
  const submittedTextRef = useRef<string>(null);
  const [text, setText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const q = isOnline ? text.trim() : '';
  const places = usePlaceSuggestions(q);
  const listings = useListingSuggestions(q, category);

  const { focus } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (focus !== 'true') return;
      inputRef.current?.focus();
      router.setParams({ focus: undefined });
    }, [focus]),
  );

  function changeText(nextText: string): void {
    setText(nextText);
    submittedTextRef.current = null;
  }

  function stopEditing(): void {
    inputRef.current?.blur();
    setIsEditing(false);
    changeText('');
  }

  function searchPlace(place: Place): void {
    stopEditing();
    runSearch({ ...search, q: '', scope: buildPlaceArea(place, DEFAULT_RADIUS_KM) });
  }

  function searchText(): void {
    stopEditing();
    runSearch({ ...search, q, scope: { type: 'nationwide' } });
  }

  async function submitText(): Promise<void> {
    submittedTextRef.current = q;
    const [listingPage, matchingPlaces] = await Promise.all([listings.loadNow(), places.loadNow()]);
    if (submittedTextRef.current !== q) return;
    // A postcode or a misspelt town matches no listing, so its list would be empty.
    const bestPlace = matchingPlaces?.[0];
    if (listingPage?.totalCount === 0 && bestPlace) searchPlace(bestPlace);
    else searchText();
  }

  function toggleCategory(pressedCategory: Category): void {
    updateSearch({ categories: pressedCategory === category ? CATEGORIES : [pressedCategory] });
  }

  return (
    <Screen header={!isEditing && <TabHeader title={t('common.tabs.search')} />}>
      <View style={styles.controls}>
        <CategorySegments value={category} onChange={toggleCategory} />
        <SearchField
          ref={inputRef}
          text={text}
          onChangeText={changeText}
          onFocus={() => setIsEditing(true)}
          onSubmit={() => void submitText()}
          onCancel={isEditing ? stopEditing : undefined}
        />
      </View>
      <ScreenScrollView
        key={q ? 'suggestions' : 'overview'}
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, q === '' && styles.overview]}
      >
        {q ? (
          <SuggestionList
            q={q}
            search={search}
            places={places}
            listings={listings}
            onSelectPlace={searchPlace}
            onShowAll={searchText}
          />
        ) : (
          <SearchOverview search={search} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  content: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  overview: { paddingTop: spacing.xxs },
});
