import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryDisc } from '@/entities/listing';
import { spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

import type { FavouriteGroup } from '../model/groups';

interface GroupHeaderProps {
  group: FavouriteGroup;
  /** True while listings of another category are selected. */
  isDisabled: boolean;
}

export function GroupHeader({ group, isDisabled }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <CategoryDisc category={group.key} />
      <Text role="heading" variant="bodyStrong">
        {t(`listing.categoryPlural.${group.key}`)}
      </Text>
      <Text color="textTertiary" isNumeric style={styles.count}>
        {group.data.length}
      </Text>
      {isDisabled && (
        <Text variant="caption" color="textTertiary">
          {t('favourites.selection.otherCategory')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  count: { flexGrow: 1 },
});
