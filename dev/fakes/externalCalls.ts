import type { Services } from '@/shared/services';

type ExternalCallTarget =
  'url' | 'maps' | 'settings' | 'mail' | 'clipboard' | 'shareLink' | 'sharePdf';

export interface ExternalCallLog {
  /** Everything that a phone would have handed to another app, oldest first. */
  externalCalls: { target: ExternalCallTarget; payload?: unknown }[];
  /** The targets that this phone has no app for. */
  missingApps?: ExternalCallTarget[];
}

/** Services that write to `log` instead of opening another app. */
export function createExternalCallServices(
  log: ExternalCallLog,
): Pick<Services, 'clipboard' | 'links' | 'mail' | 'share'> {
  function recordExternalCall(target: ExternalCallTarget, payload?: unknown): Promise<boolean> {
    const hasApp = !log.missingApps?.includes(target);
    if (hasApp) log.externalCalls.push({ target, payload });
    return Promise.resolve(hasApp);
  }

  return {
    clipboard: { copyText: async (text) => void (await recordExternalCall('clipboard', text)) },
    links: {
      openUrl: (url) => recordExternalCall('url', url),
      openMaps: (coordinate, label) => recordExternalCall('maps', { coordinate, label }),
      openSettings: () => recordExternalCall('settings'),
    },
    mail: { openComposer: (draft) => recordExternalCall('mail', draft) },
    share: {
      shareLink: async (link) => void (await recordExternalCall('shareLink', link)),
      sharePdf: async (pdf) => void (await recordExternalCall('sharePdf', pdf)),
    },
  };
}
