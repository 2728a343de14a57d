import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform, Text } from 'react-native';

import { DeviceMapView } from './DeviceMapView';

const mockNativeMap = { animateToRegion: jest.fn(), getMapBoundaries: jest.fn() };
const mockRenderMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function NativeMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockNativeMap);
      return <View testID="map" {...props} />;
    },
    Marker: (props) => {
      mockRenderMarker();
      return <View testID="marker" {...props} />;
    },
    Polygon: (props) => <View testID="polygon" {...props} />,
  };
});

const BOUNDS = [7, 51, 8, 53];
const BOUNDARIES = {
  southWest: { longitude: 7, latitude: 51 },
  northEast: { longitude: 8, latitude: 53 },
};
const PIN = { type: 'pin', key: 'a', coordinate: [7.5, 52], label: 'Park', category: 'park' };

function renderMap(props = {}) {
  const cameraRef = createRef();
  render(<DeviceMapView ref={cameraRef} initialBounds={BOUNDS} isInteractive {...props} />);
  return cameraRef.current;
}

function fireMapEvent(eventName) {
  fireEvent(screen.getByTestId('map'), eventName);
}

beforeEach(() => mockNativeMap.getMapBoundaries.mockResolvedValue(BOUNDARIES));

describe('the camera', () => {
  it('sends no command before the map is ready', () => {
    renderMap().showBounds(BOUNDS, 400);

    expect(mockNativeMap.animateToRegion).not.toHaveBeenCalled();
  });

  it('sends a held command when the map is ready', () => {
    renderMap().showBounds(BOUNDS, 400);

    fireMapEvent('mapReady');

    expect(mockNativeMap.animateToRegion.mock.calls).toEqual([
      [{ longitude: 7.5, latitude: 52, longitudeDelta: 1, latitudeDelta: 2 }, 1],
    ]);
  });

  it('repeats an unfinished command when Android creates the map again', () => {
    const camera = renderMap();
    fireMapEvent('mapReady');
    camera.showBounds(BOUNDS, 400);

    fireMapEvent('mapReady');

    expect(mockNativeMap.animateToRegion).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a finished command', () => {
    renderMap().showBounds(BOUNDS, 400);
    fireMapEvent('mapReady');
    fireMapEvent('regionChangeComplete');

    fireMapEvent('mapReady');

    expect(mockNativeMap.animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('reports the boundaries after a move', async () => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });

    fireMapEvent('regionChangeComplete');

    await waitFor(() => expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS));
  });

  it('has no bounds while the map is detached', async () => {
    mockNativeMap.getMapBoundaries.mockRejectedValue(new Error('view not found'));

    expect(await renderMap().getBounds()).toBeNull();
  });

  it('has no bounds before the first layout', async () => {
    mockNativeMap.getMapBoundaries.mockResolvedValue({
      ...BOUNDARIES,
      northEast: BOUNDARIES.southWest,
    });

    expect(await renderMap().getBounds()).toBeNull();
  });

  it('takes no gestures while it is not interactive', () => {
    renderMap({ isInteractive: false });

    expect(screen.getByTestId('map').props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });
});

describe('a marker', () => {
  if (Platform.OS === 'android') {
    it('is an image without children for a pin', () => {
      renderMap({ markers: [PIN] });

      expect(screen.getByTestId('marker')).toHaveProp('image');
      expect(screen.getByTestId('marker')).toBeEmptyElement();
    });
  } else {
    it('has its image as a child for a pin', () => {
      renderMap({ markers: [PIN] });

      expect(screen.getByTestId('marker')).not.toHaveProp('image');
      expect(screen.UNSAFE_getByType(Image).props.source).toBeDefined();
    });
  }

  it('has one child of a fixed size for a cluster', () => {
    renderMap({ markers: [{ ...PIN, type: 'cluster', size: 44, content: <Text>12</Text> }] });

    expect(screen.getByTestId('marker').props.children.props).toMatchObject({
      collapsable: false,
      style: { width: 44, height: 44 },
    });
  });

  it('does not render again when the next response repeats it', () => {
    renderMap({ markers: [PIN] });

    screen.rerender(<DeviceMapView initialBounds={BOUNDS} isInteractive markers={[{ ...PIN }]} />);

    expect(mockRenderMarker).toHaveBeenCalledTimes(1);
  });

  it('reports its key when pressed', () => {
    const onMarkerPress = jest.fn();
    renderMap({ markers: [PIN], onMarkerPress });

    fireEvent.press(screen.getByTestId('marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('a');
  });
});
