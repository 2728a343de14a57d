export const favourites = {
  addNamed: '{{name}} als Favorit speichern',
  removeNamed: '{{name}} aus Favoriten entfernen',
  remove: 'Entfernen',
  removed: 'Favorit entfernt',
  undo: 'Rückgängig',
  limitHint: 'Entfernen Sie einen Favoriten, um einen neuen zu speichern.',
  refused: {
    add: '„{{name}}“ wurde nicht gespeichert.',
    delete: '„{{name}}“ wurde nicht entfernt.',
  },
  entryCount_one: '{{count, number}} Eintrag',
  entryCount_other: '{{count, number}} Einträge',
  syncState: {
    synced: 'Synchronisiert',
    pending: 'Noch nicht synchronisiert',
  },
  syncingCount_one: '{{count, number}} Änderung wird synchronisiert',
  syncingCount_other: '{{count, number}} Änderungen werden synchronisiert',
  pendingCount_one: '{{count, number}} Änderung ausstehend',
  pendingCount_other: '{{count, number}} Änderungen ausstehend',
  offlineHint: 'Änderungen werden später synchronisiert.',
  empty: {
    title: 'Noch keine Favoriten',
    message: 'Tippen Sie in einem Exposé auf das Herz, um es hier zu speichern.',
  },
  guest: {
    title: 'Standorte merken',
    message: 'Melden Sie sich an, um Favoriten auf allen Geräten zu speichern und zu vergleichen.',
  },
  menu: {
    open: 'Exposé öffnen',
    compare: 'Zum Vergleich auswählen',
    remove: 'Aus Favoriten entfernen',
  },
  selection: {
    start: 'Vergleichen',
    title_zero: 'Auswählen',
    title_one: '{{count}} ausgewählt',
    title_other: '{{count}} ausgewählt',
    hint: 'Wählen Sie 2 bis 4 Einträge einer Kategorie.',
    otherCategory: 'Andere Kategorie',
    compareCount: '{{count}} vergleichen',
    unavailable: {
      title: 'Noch nichts zu vergleichen',
      message: 'Speichern Sie mindestens 2 Einträge einer Kategorie.',
    },
  },
  replace: {
    title: 'Einen Eintrag ersetzen',
    message: 'Sie können bis zu 4 Einträge vergleichen. Welchen soll „{{name}}“ ersetzen?',
    confirm: 'Ersetzen',
  },
};
