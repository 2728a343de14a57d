import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useDevicePosition } from '@/entities/device-position';
import { openListing } from '@/entities/listing';
import {
  getFixedArea,
  type ResultView,
  updateSearch,
  useClusters,
  useSearchResults,
  useSearchStore,
} from '@/entities/search';
import { DrawOverlay } from '@/features/draw-region';
import { LocationBanner, useLocateOnLaunch } from '@/features/locate-user';
import type { Bbox, Cluster, Coordinate } from '@/shared/api';
import { GERMANY_BBOX, getAreaBbox, type Size } from '@/shared/geo';
import { useBackButton } from '@/shared/lib';
import { useServices } from '@/shared/services';
import { durationsMs, spacing } from '@/shared/theme';
import { Banner } from '@/shared/ui';
import { ListingMap } from '@/widgets/listing-map';
import { ClusterSheet, ResultSheet } from '@/widgets/result-list';
import { SearchHeader, useMinHeaderHeight } from '@/widgets/search-header';

import { MapControls } from './MapControls';
import { useMapCamera } from '../model/useMapCamera';

export function MapSearch({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation();
  const hasMap = useServices().MapView !== null;
  const isFocused = useIsFocused();
  const [chosenView, setView] = useState<ResultView>('map');
  const view = hasMap ? chosenView : 'list';
  const minHeaderHeight = useMinHeaderHeight();
  const [headerHeight, setHeaderHeight] = useState(minHeaderHeight);
  const [isDrawing, setIsDrawing] = useState(false);
  const [listedCluster, setListedCluster] = useState<Cluster | null>(null);
  const { cameraRef, mapSize, initialBounds, clusterView, handleBoundsChange, showBbox } =
    useMapCamera(size, headerHeight);
  const sheetPosition = useSharedValue(mapSize.height);
  const results = useSearchResults(useDevicePosition());
  const clusters = useClusters(clusterView, results.resultSet);
  const requestedView = useSearchStore((state) => state.requestedView);

  useLocateOnLaunch((bbox) => showBbox(bbox, view));
  useBackButton(isFocused && hasMap && view !== 'map', () => setView('map'));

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

  function openCluster(cluster: Cluster): void {
    const [firstListingId] = cluster.listingIds;
    if (firstListingId === undefined) {
      setView('map');
      showBbox(cluster.bbox, 'map', spacing.xxxl);
    } else if (cluster.listingCount === 1) {
      openListing(firstListingId);
    } else {
      setListedCluster(cluster);
    }
  }

  function showSurroundings(bbox: Bbox): void {
    updateSearch({ scope: { type: 'map' } });
    showBbox(bbox, view);
  }

  function startDrawing(): void {
    setView('map');
    setIsDrawing(true);
  }

  function searchRegion(polygon: Coordinate[]): void {
    setIsDrawing(false);
    updateSearch({ scope: { type: 'polygon', polygon }, requestedView: 'split' });
  }

  return (
    <>
      <View aria-hidden={view === 'list'} style={mapSize}>
        <ListingMap
          ref={cameraRef}
          initialBounds={initialBounds}
          isInteractive={!isDrawing && view !== 'list'}
          clusters={clusters}
          onBoundsChange={handleBoundsChange}
          onClusterPress={openCluster}
        />
      </View>
      {!isDrawing && view !== 'list' && (
        <MapControls
          view={view}
          sheetPosition={sheetPosition}
          onDraw={startDrawing}
          onLocated={showSurroundings}
        />
      )}
      {!isDrawing && (
        <SearchHeader view={view} resultSet={results.resultSet} onHeightChange={setHeaderHeight}>
          {view === 'map' && <LocationBanner />}
          {!hasMap && (
            <Banner
              icon="map-marker-off-outline"
              title={t('map.unavailable.title')}
              message={t('map.unavailable.message')}
            />
          )}
        </SearchHeader>
      )}
      <ResultSheet
        results={results}
        view={view}
        onViewChange={setView}
        pageHeight={size.height}
        listTop={minHeaderHeight}
        headerHeight={headerHeight}
        animatedPosition={sheetPosition}
      />
      {isDrawing && (
        <DrawOverlay
          mapSize={mapSize}
          getMapBounds={async () => (await cameraRef.current?.getBounds()) ?? null}
          onDrawn={searchRegion}
          onCancel={() => setIsDrawing(false)}
        />
      )}
      {listedCluster && (
        <ClusterSheet
          cluster={listedCluster}
          origin={results.origin.coordinate}
          onClose={() => setListedCluster(null)}
        />
      )}
    </>
  );
}
