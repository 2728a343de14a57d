import type { ReactElement, Ref } from 'react';

import type { Bbox, Category, Coordinate } from '../api';
import type { RegionShape } from '../geo';

interface MarkerBase {
  /** Changes whenever the marker's look changes, because a mounted marker is never redrawn. */
  key: string;
  coordinate: Coordinate;
  label: string;
}

/** A single listing, drawn from a bundled image. */
interface PinMarker extends MarkerBase {
  type: 'pin';
  category: Category;
}

/** A square view of a fixed size, without images. */
interface ViewMarker extends MarkerBase {
  type: 'cluster' | 'position';
  size: number;
  content: ReactElement;
}

export type MapMarker = PinMarker | ViewMarker;

export interface MapCamera {
  /** `bounds` has the aspect ratio of the view. A duration of 0 moves without animation. */
  showBounds: (bounds: Bbox, durationMs: number) => void;
  /** Resolves to null while the map has no layout. */
  getBounds: () => Promise<Bbox | null>;
}

/** The map fills its parent, with north up and no tilt. */
export interface MapViewProps {
  ref?: Ref<MapCamera>;
  initialBounds: Bbox;
  isInteractive: boolean;
  markers?: readonly MapMarker[];
  shapes?: readonly RegionShape[];
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onBoundsChange?: (bounds: Bbox) => void;
  onMarkerPress?: (key: string) => void;
}
