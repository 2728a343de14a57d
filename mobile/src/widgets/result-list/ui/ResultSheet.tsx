import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { ResultView, SearchResults } from '@/entities/search';
import { useServices } from '@/shared/services';
import { defineStyles, radius, shadows, sheetSpring } from '@/shared/theme';

import { ResultList } from './ResultList';
import { SheetHeader } from './SheetHeader';
import { getSplitSheetHeight, useCollapsedSheetHeight } from '../model/sheetGeometry';

/** In the order of the snap points. */
const VIEWS: readonly ResultView[] = ['map', 'split', 'list'];

interface ResultSheetProps {
  results: SearchResults;
  view: ResultView;
  onViewChange: (view: ResultView) => void;
  pageHeight: number;
  /** The top edge of the fully open sheet. It is constant, and so are the snap points. */
  listTop: number;
  /** Chips and banners make the header reach below `listTop`. */
  headerHeight: number;
  /** Receives the distance of the sheet's top edge from the top of the screen. */
  animatedPosition: SharedValue<number>;
}

export function ResultSheet({
  results,
  view,
  onViewChange,
  pageHeight,
  listTop,
  headerHeight,
  animatedPosition,
}: ResultSheetProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const collapsedHeight = useCollapsedSheetHeight();
  const snapPoints = useMemo(
    () => [collapsedHeight, getSplitSheetHeight(pageHeight), pageHeight - listTop],
    [collapsedHeight, listTop, pageHeight],
  );
  // The sheet ignores a new index until its entry animation has ended.
  const [hasEntered, setHasEntered] = useState(false);

  function handleIndexChange(index: number): void {
    if (hasEntered) onViewChange(VIEWS[index] ?? view);
    setHasEntered(true);
  }

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={hasEntered ? VIEWS.indexOf(view) : 0}
      onChange={handleIndexChange}
      snapPoints={snapPoints}
      animatedPosition={animatedPosition}
      animationConfigs={sheetSpring}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enableContentPanningGesture={MapView !== null}
      handleComponent={null}
      backgroundComponent={null}
      style={view === 'list' ? styles.list : styles.sheet}
    >
      {view === 'list' && <View style={{ height: Math.max(headerHeight - listTop, 0) }} />}
      <SheetHeader results={results} view={view} onViewChange={onViewChange} />
      <ResultList results={results} view={view} onViewChange={onViewChange} />
    </BottomSheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  list: {
    backgroundColor: colors.background,
  },
}));
