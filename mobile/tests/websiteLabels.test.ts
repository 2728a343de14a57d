import { de } from '@/shared/i18n/de';
import { en } from '@/shared/i18n/en';

import websiteLabels from '../../server/locales/enums.json';

/** `offer` is left out, because the website words it as a badge. */
function listEnumLabels({ listing, detail }) {
  return {
    category: listing.category,
    land_use: listing.landUse,
    plan_status: listing.planStatus,
    temp_zone: listing.tempZone,
    poi_type: listing.poiType,
    org_type: detail.contact.orgType,
    industry: listing.industry,
    service: listing.service,
    process: listing.process,
    certificate: listing.certificate,
    local_service: detail.localService,
  };
}

/** Only the app's labels hold soft hyphens. */
function removeSoftHyphens(labels) {
  return JSON.parse(JSON.stringify(labels).replaceAll('\u00AD', ''));
}

describe.each(Object.entries({ de, en }))('the website in %s', (language, translations) => {
  it.each(Object.entries(listEnumLabels(translations)))(
    'labels %s as the app does',
    (group, appLabels) => {
      const entries = Object.entries(websiteLabels[group]).map(([value, texts]) => [
        value,
        texts[language],
      ]);

      expect(Object.fromEntries(entries)).toEqual(removeSoftHyphens(appLabels));
    },
  );
});
