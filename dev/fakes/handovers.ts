import type { Services } from '@/shared/services';

type HandoverTarget = 'url' | 'maps' | 'settings' | 'mail' | 'clipboard' | 'shareLink' | 'sharePdf';

export interface HandoverLog {
  /** Everything that a phone would have handed to another app, oldest first. */
  handovers: { target: HandoverTarget; payload?: unknown }[];
  /** The targets that this phone has no app for. */
  missingApps?: HandoverTarget[];
}

/** Services that write to `log` instead of opening another app. */
export function createHandoverServices(
  log: HandoverLog,
): Pick<Services, 'clipboard' | 'links' | 'mail' | 'share'> {
  function recordHandover(target: HandoverTarget, payload?: unknown): Promise<boolean> {
    const hasApp = !log.missingApps?.includes(target);
    if (hasApp) log.handovers.push({ target, payload });
    return Promise.resolve(hasApp);
  }

  return {
    clipboard: { copyText: async (text) => void (await recordHandover('clipboard', text)) },
    links: {
      openUrl: (url) => recordHandover('url', url),
      openMaps: (coordinate, label) => recordHandover('maps', { coordinate, label }),
      openSettings: () => recordHandover('settings'),
    },
    mail: { openComposer: (draft) => recordHandover('mail', draft) },
    share: {
      shareLink: async (link) => void (await recordHandover('shareLink', link)),
      sharePdf: async (pdf) => void (await recordHandover('sharePdf', pdf)),
    },
  };
}
