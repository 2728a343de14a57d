import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Category, resolveServerUrl, useIsOnline } from '@/shared/api';
import { durationsMs, useTheme } from '@/shared/theme';
import { Icon } from '@/shared/ui';

import { CATEGORY_ICONS } from '../model/icons';

interface ListingImageProps {
  /** A URL, or a path on the server. */
  source: string | null;
  category: Category;
  /** Sets the size and corner radius. */
  style: StyleProp<ViewStyle>;
  iconSize?: number;
}

/** Shows the category's placeholder until the picture has loaded, and if it never does. */
export function ListingImage({
  source,
  category,
  style,
  iconSize = 32,
}: ListingImageProps): ReactElement {
  const { container, text } = useTheme().categoryColors[category];
  // A picture that failed offline is tried again once the device is online.
  const attemptKey = `${useIsOnline()} ${source}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: container }, style]}>
      <Icon name={CATEGORY_ICONS[category]} size={iconSize} tint={text} />
      {source !== null && attemptKey !== failedAttemptKey && (
        <Image
          source={resolveServerUrl(source)}
          recyclingKey={source}
          transition={durationsMs.fast}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
