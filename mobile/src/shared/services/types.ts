import type { ComponentType, ReactElement } from 'react';

import type { Coordinate } from '../api';
import type { MapViewProps } from './mapView';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

type Unsubscribe = () => void;

export interface PagerProps {
  height: number;
  children: ReactElement[];
  onPageChange: (pageIndex: number) => void;
}

export type LocationResult =
  | { status: 'located'; position: Coordinate }
  | { status: 'denied' | 'servicesOff' | 'unavailable' };

export interface LocationService {
  /** Asks for permission only if `mayPrompt`. Never rejects. */
  getPosition: (mayPrompt: boolean) => Promise<LocationResult>;
}

export interface NetworkService {
  onConnectivityChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface ReceivedPush {
  orderId: string;
  /** False for a push that arrived while the app was open. */
  wasTapped: boolean;
}

export interface PushService {
  /** Asks for permission if needed. Resolves to null without permission or a device token. */
  register: () => Promise<PushRegistration | null>;
  getPermission: () => Promise<PermissionStatus>;
  /** Also reports, once, the notification that started the app. */
  onReceive: (listener: (push: ReceivedPush) => void) => Unsubscribe;
}

export interface SecureStoreService {
  /** Resolves to null if the value is missing or unreadable. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailService {
  /** Resolves to whether a mail app opened, which does not mean that the mail was sent. */
  openComposer: (draft: MailDraft) => Promise<boolean>;
}

/** Each function resolves to whether an app opened. */
export interface LinkService {
  openUrl: (url: string) => Promise<boolean>;
  openMaps: (coordinate: Coordinate, label: string) => Promise<boolean>;
  openSettings: () => Promise<boolean>;
}

export interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export interface ShareService {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  sharePdf: (document: { title: string; html: string }) => Promise<void>;
}

export interface HapticsService {
  playSelection: () => void;
}

/** Everything that depends on the device. An entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  /** Null in a development build for Android that has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  Pager: ComponentType<PagerProps>;
  clipboard: ClipboardService;
  haptics: HapticsService;
  links: LinkService;
  location: LocationService;
  mail: MailService;
  network: NetworkService;
  push: PushService;
  secureStore: SecureStoreService;
  share: ShareService;
}
