import { create } from 'zustand';

import type { Coordinate } from '@/shared/api';
import type { LocationResult, LocationService } from '@/shared/services';

interface PositionState {
  status: LocationResult['status'] | 'pending';
  position: Coordinate | null;
}

/** Lives in memory only: the device position is never stored. */
const usePositionStore = create<PositionState>(() => ({ status: 'pending', position: null }));

export function useDevicePosition(): Coordinate | null {
  return usePositionStore((state) => state.position);
}

export function useLocationStatus(): PositionState['status'] {
  return usePositionStore((state) => state.status);
}

export async function refreshDevicePosition(
  location: LocationService,
  mayPrompt: boolean,
): Promise<LocationResult> {
  const result = await location.getPosition(mayPrompt);
  usePositionStore.setState({ position: null, ...result });
  return result;
}
