import './pushBanner.css';

import { getApiUrl } from '@/shared/config';
import type { PermissionStatus, PushService, ReceivedPush } from '@/shared/services';

/** Set it to `denied` in the browser's local storage to see the app without permission. */
const PERMISSION_KEY = 'push:permission';
const TOKEN_KEY = 'push:token';
const LAST_PUSH_ID_KEY = 'push:last-id';
const POLL_INTERVAL_MS = 2000;
const BANNER_VISIBLE_MS = 15_000;

interface RecordedPush {
  id: string;
  title: string;
  body: string;
  orderId: string;
}

function readPermission(): PermissionStatus {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as PermissionStatus;
}

/** Returns the pushes that the development server has recorded since the last call. */
async function fetchNewPushes(): Promise<RecordedPush[]> {
  const token = localStorage.getItem(TOKEN_KEY);
  if (!token || readPermission() !== 'granted') return [];
  const response = await fetch(`${getApiUrl()}/dev/pushes?token=${token}`);
  const { items } = (await response.json()) as { items: RecordedPush[] };
  const lastPushId = localStorage.getItem(LAST_PUSH_ID_KEY);
  localStorage.setItem(LAST_PUSH_ID_KEY, items.at(-1)?.id ?? '');
  return items.slice(items.findIndex(({ id }) => id === lastPushId) + 1);
}

function showBanner({ title, body }: RecordedPush, onTap: () => void): void {
  const banner = Object.assign(document.createElement('button'), { className: 'push-banner' });
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_VISIBLE_MS);
}

async function deliverNewPushes(listener: (push: ReceivedPush) => void): Promise<void> {
  // While the server is unreachable, its pushes wait for a later poll.
  for (const push of await fetchNewPushes().catch(() => [])) {
    listener({ orderId: push.orderId, wasTapped: false });
    showBanner(push, () => listener({ orderId: push.orderId, wasTapped: true }));
  }
}

/** Grants permission when asked, and shows recorded pushes as a phone shows notifications. */
export const browserPush: PushService = {
  register() {
    if (readPermission() === 'denied') return Promise.resolve(null);
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(PERMISSION_KEY, 'granted');
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ token, platform: 'ios' });
  },
  getPermission: () => Promise.resolve(readPermission()),
  onReceive(listener) {
    const timer = setInterval(() => void deliverNewPushes(listener), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
