export const compare = {
  title: 'Vergleich',
  change: 'Ändern',
  share: 'Vergleich teilen',
  shareFailed: 'Das PDF ließ sich nicht erstellen',
  best: 'Bestwert',
  bestCount_zero: 'Kein Bestwert',
  bestCount_one: '{{count}} Bestwert',
  bestCount_other: '{{count}} Bestwerte',
  unknown: 'keine Angabe',
  distances: 'Entfernungen (Luftlinie)',
  invalid: {
    title: 'Kein Vergleich möglich',
    message: 'Wählen Sie in Ihren Favoriten 2 bis 4 Einträge derselben Kategorie.',
    action: 'Favoriten öffnen',
  },
  document: {
    title: '{{category}} im Vergleich',
    createdAt: 'Erstellt am {{date}}',
    openListing: 'Exposé öffnen',
    sources: 'Quelle und Stand',
    legend: 'Bester Wert der Zeile',
  },
};
