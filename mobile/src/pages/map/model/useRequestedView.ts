import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getFixedArea, type ResultView, updateSearch, useSearchStore } from '@/entities/search';
import type { Bbox } from '@/shared/api';
import { GERMANY_BBOX, getAreaBbox } from '@/shared/geo';
import { durationsMs } from '@/shared/theme';

interface RequestedViewOptions {
  headerHeight: number;
  showBbox: (target: Bbox, view: ResultView) => void;
  setView: (view: ResultView) => void;
}

/** Fits the camera and moves the sheet when a search sets `requestedView`. */
export function useRequestedView({ headerHeight, showBbox, setView }: RequestedViewOptions): void {
  const isFocused = useIsFocused();
  const requestedView = useSearchStore((state) => state.requestedView);

  const presentSearch = useEffectEvent((nextView: ResultView) => {
    const { scope } = useSearchStore.getState();
    const area = getFixedArea(scope);
    if (scope.type !== 'map') showBbox(area ? getAreaBbox(area) : GERMANY_BBOX, nextView);
    setView(nextView);
    updateSearch({ requestedView: null });
  });
  useEffect(() => {
    if (!isFocused || !requestedView) return;
    // A new search can add chips to the header, whose height the camera needs to know first.
    const timer = setTimeout(() => presentSearch(requestedView), durationsMs.fast);
    return () => clearTimeout(timer);
  }, [isFocused, requestedView, headerHeight]);
}
