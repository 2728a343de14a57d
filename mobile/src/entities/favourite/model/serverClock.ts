import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { http } from '@/shared/api';
import { createDeviceStorage } from '@/shared/lib';

const DATE_HEADER_RESOLUTION_MS = 1000;

interface ClockState {
  /** The server's time minus the device's. */
  offsetMs: number;
  lastTimestampMs: number;
}

export const useServerClockStore = create<ClockState>()(
  persist(() => ({ offsetMs: 0, lastTimestampMs: 0 }), {
    name: 'server-clock',
    version: 1,
    storage: createDeviceStorage(),
    skipHydration: true,
    partialize: ({ offsetMs }) => ({ offsetMs }),
  }),
);

export function recordServerTime(dateHeader: unknown): void {
  // Rounded up: the server clamps a timestamp in its future, while an early one can lose a write.
  const serverTimeMs = Date.parse(String(dateHeader)) + DATE_HEADER_RESOLUTION_MS;
  if (Number.isNaN(serverTimeMs)) return;
  useServerClockStore.setState({ offsetMs: serverTimeMs - Date.now() });
}

export function addServerClockInterceptor(): void {
  http.interceptors.response.use((response) => {
    recordServerTime(response.headers.date);
    return response;
  });
}

/**
 * Returns the time on the server's clock. The offset is an estimate that varies, so the result is
 * also later than the previous result and than `supersededAt`.
 */
export function createTimestamp(supersededAt?: string): string {
  const { offsetMs, lastTimestampMs } = useServerClockStore.getState();
  const supersededAtMs = supersededAt ? Date.parse(supersededAt) : 0;
  const timestampMs = Math.max(Date.now() + offsetMs, lastTimestampMs + 1, supersededAtMs + 1);
  useServerClockStore.setState({ lastTimestampMs: timestampMs });
  return new Date(timestampMs).toISOString();
}
