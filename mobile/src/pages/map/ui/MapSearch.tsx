import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { useDevicePosition } from '@/entities/device-position';
import { openListing } from '@/entities/listing';
import { type ResultView, updateSearch, useClusters, useSearchResults } from '@/entities/search';
import { DrawOverlay } from '@/features/draw-region';
import { LocationBanner, useLocateOnLaunch } from '@/features/locate-user';
import { type Bbox, type Cluster, type Coordinate, useIsOnline } from '@/shared/api';
import type { Size } from '@/shared/geo';
import { useBackButton } from '@/shared/lib';
import { useServices } from '@/shared/services';
import { spacing } from '@/shared/theme';
import { Banner, RetryBanner } from '@/shared/ui';
import { ListingMap } from '@/widgets/listing-map';
import { ClusterSheet, ResultSheet } from '@/widgets/result-list';
import { SearchHeader, useMinHeaderHeight } from '@/widgets/search-header';

import { MapControls } from './MapControls';
import { MapFrame } from './MapFrame';
import { useMapCamera } from '../model/useMapCamera';
import { useRequestedView } from '../model/useRequestedView';

export function MapSearch({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation();
  const hasMap = useServices().MapView !== null;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [chosenView, setView] = useState<ResultView>('map');
  const view = hasMap ? chosenView : 'list';
  const minHeaderHeight = useMinHeaderHeight();
  const [headerHeight, setHeaderHeight] = useState(minHeaderHeight);
  const [isDrawing, setIsDrawing] = useState(false);
  const [listedCluster, setListedCluster] = useState<Cluster | null>(null);
  const {
    cameraRef,
    mapSize,
    splitOffset,
    initialBounds,
    clusterView,
    handleBoundsChange,
    showBbox,
  } = useMapCamera(size, headerHeight);
  const sheetPosition = useSharedValue(mapSize.height);
  const results = useSearchResults(useDevicePosition());
  const { clusters, hasFailed: haveClustersFailed } = useClusters(clusterView, results.resultSet);

  useLocateOnLaunch((bbox) => showBbox(bbox, view));
  useRequestedView({ headerHeight, showBbox, setView });
  useBackButton(isFocused && hasMap && view !== 'map', () => setView('map'));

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

  function showNearbyArea(bbox: Bbox): void {
    // A region that is cleared offline could not be drawn again.
    if (isOnline) updateSearch({ scope: { type: 'map' } });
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
      <MapFrame
        size={mapSize}
        sheetPosition={sheetPosition}
        splitOffset={splitOffset}
        isHidden={view === 'list'}
      >
        <ListingMap
          ref={cameraRef}
          initialBounds={initialBounds}
          isInteractive={!isDrawing && view !== 'list'}
          clusters={clusters}
          hasDotMarkers={isDrawing}
          onBoundsChange={handleBoundsChange}
          onClusterPress={openCluster}
        />
      </MapFrame>
      {!isDrawing && view !== 'list' && (
        <MapControls
          view={view}
          sheetPosition={sheetPosition}
          onDraw={startDrawing}
          onLocated={showNearbyArea}
        />
      )}
      {!isDrawing && (
        <SearchHeader view={view} results={results} onHeightChange={setHeaderHeight}>
          {view === 'map' && <LocationBanner />}
          {view !== 'list' && haveClustersFailed && (
            <RetryBanner
              isFloating
              icon="alert-outline"
              title={t('map.marker.loadFailed')}
              onRetry={results.retry}
            />
          )}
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
