import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListingDetail } from '@/shared/api';

import { CategoryCover } from './CategoryCover';
import { COVER_BAR_HEIGHT, CoverBar } from './CoverBar';
import { CAROUSEL_HEIGHT, ImageCarousel } from './ImageCarousel';

const CATEGORY_COVER_HEIGHT = 176;

interface CoverScrollViewProps {
  listing: ListingDetail;
  children: ReactNode;
}

/** Scrolls `children` below the listing's pictures, whose buttons turn into a navigation bar. */
export function CoverScrollView({ listing, children }: CoverScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const hasImages = listing.images.length > 0;
  const coverHeight = hasImages ? CAROUSEL_HEIGHT : insets.top + CATEGORY_COVER_HEIGHT;
  const collapseOffset = coverHeight - insets.top - COVER_BAR_HEIGHT;
  return (
    <View style={styles.fill}>
      <CoverBar listing={listing} isCollapsed={isCollapsed} />
      <ScrollView
        testID="expose-scroll-view"
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y >= collapseOffset)}
      >
        {hasImages ? (
          <ImageCarousel key={listing.images.join()} listing={listing} />
        ) : (
          <CategoryCover category={listing.category} height={coverHeight} />
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
