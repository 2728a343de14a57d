import { type RefObject, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import { type ClusterView, type ResultView, updateSearch, useSearchStore } from '@/entities/search';
import type { Bbox } from '@/shared/api';
import {
  calculateZoom,
  cropBounds,
  fitBounds,
  GERMANY_BBOX,
  normalizeBbox,
  type Padding,
  type Size,
} from '@/shared/geo';
import type { MapCamera } from '@/shared/services';
import { durationsMs, sizes, spacing } from '@/shared/theme';
import { getSplitSheetHeight, useCollapsedSheetHeight } from '@/widgets/result-list';
import { useMinHeaderHeight } from '@/widgets/search-header';

const VIEWPORT_DEBOUNCE_MS = 200;
/** Clusters split a little before each whole zoom level, where their cells are at their largest. */
const CLUSTER_ZOOM_OFFSET = 0.2;
/** Keeps a fitted area's markers clear of the button that floats above the half-open sheet. */
const SPLIT_BOTTOM_PADDING = 40;

interface MapCameraControl {
  cameraRef: RefObject<MapCamera | null>;
  /** The map ends above the collapsed sheet, which keeps its attribution uncovered. */
  mapSize: Size;
  /** How far the half-open sheet moves the map up. */
  splitOffset: number;
  initialBounds: Bbox;
  /** Null until the map has reported its bounds. */
  clusterView: ClusterView | null;
  handleBoundsChange: (bounds: Bbox) => void;
  /** Fits `target` into the part of the map that `view` leaves uncovered. */
  showBbox: (target: Bbox, view: ResultView, margin?: number) => void;
}

export function useMapCamera(pageSize: Size, headerHeight: number): MapCameraControl {
  const minHeaderHeight = useMinHeaderHeight();
  const isMotionReduced = useReducedMotion();
  const collapsedSheetHeight = useCollapsedSheetHeight();
  const cameraRef = useRef<MapCamera>(null);
  const [clusterView, setClusterView] = useState<ClusterView | null>(null);
  const mapSize = { width: pageSize.width, height: pageSize.height - collapsedSheetHeight };
  const splitOffset = getSplitSheetHeight(pageSize.height) - collapsedSheetHeight;
  const viewportPadding = { top: minHeaderHeight, bottom: 0, horizontal: 0 };

  function getPadding(view: ResultView, margin: number = spacing.xs): Padding {
    const top = headerHeight - spacing.sm + margin;
    if (view === 'split')
      return { top: splitOffset + top, bottom: SPLIT_BOTTOM_PADDING, horizontal: margin };
    // Leaves room for a row of chips, which a later filter would put over the fitted area.
    const minTop = minHeaderHeight + sizes.chip + margin;
    return { top: Math.max(top, minTop), bottom: margin, horizontal: margin };
  }

  const [initialBounds] = useState(() => {
    const { viewport } = useSearchStore.getState();
    return viewport
      ? fitBounds(viewport, mapSize, viewportPadding)
      : fitBounds(GERMANY_BBOX, mapSize, getPadding('map'));
  });

  const handleBoundsChange = useDebouncedCallback((bounds: Bbox) => {
    const bbox = normalizeBbox(bounds);
    const zoom = Math.floor(calculateZoom(bbox, mapSize.width) + CLUSTER_ZOOM_OFFSET);
    setClusterView({ bbox, zoom: Math.max(0, zoom) });
    updateSearch({ viewport: cropBounds(bbox, mapSize, viewportPadding) });
  }, VIEWPORT_DEBOUNCE_MS);

  function showBbox(target: Bbox, view: ResultView, margin?: number): void {
    cameraRef.current?.showBounds(
      fitBounds(target, mapSize, getPadding(view, margin)),
      isMotionReduced ? 0 : durationsMs.mapCamera,
    );
  }

  return {
    cameraRef,
    mapSize,
    splitOffset,
    initialBounds,
    clusterView,
    handleBoundsChange,
    showBbox,
  };
}
