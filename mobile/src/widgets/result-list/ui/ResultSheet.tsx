import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ResultView, SearchResults } from '@/entities/search';
import { useServices } from '@/shared/services';
import { defineStyles, radius, shadows, sheetSpring, sizes } from '@/shared/theme';

import { ResultList } from './ResultList';
import { SheetHeader } from './SheetHeader';
import { SPLIT_SHARE, useCollapsedSheetHeight } from '../model/sheetGeometry';

/** In the order of the snap points. */
const VIEWS: readonly ResultView[] = ['map', 'split', 'list'];

interface ResultSheetProps {
  results: SearchResults;
  view: ResultView;
  onViewChange: (view: ResultView) => void;
  /** The height of the search header, which the fully open sheet reaches. */
  topInset: number;
  /** Receives the distance of the sheet's top edge from the top of the screen. */
  animatedPosition: SharedValue<number>;
}

export function ResultSheet({
  results,
  view,
  onViewChange,
  topInset,
  animatedPosition,
}: ResultSheetProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const collapsedHeight = useCollapsedSheetHeight();
  const snapPoints = useMemo(
    () => [collapsedHeight, `${SPLIT_SHARE * 100}%`, '100%'],
    [collapsedHeight],
  );
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={VIEWS.indexOf(view)}
      onChange={(index) => onViewChange(VIEWS[index] ?? 'map')}
      snapPoints={snapPoints}
      topInset={topInset}
      animatedPosition={animatedPosition}
      animationConfigs={sheetSpring}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enableContentPanningGesture={MapView !== null}
      handleComponent={null}
      backgroundComponent={null}
      style={view === 'list' ? styles.list : styles.sheet}
    >
      <SheetHeader results={results} view={view} onViewChange={onViewChange} />
      <ResultList results={results} view={view} />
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
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
