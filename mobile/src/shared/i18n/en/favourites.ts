import type { favourites as german } from '../de/favourites';

export const favourites: typeof german = {
  addNamed: 'Save {{name}} as a favourite',
  removeNamed: 'Remove {{name}} from favourites',
  remove: 'Remove',
  removed: 'Favourite removed',
  undo: 'Undo',
  limitHint: 'Remove a favourite to save a new one.',
  refused: {
    add: '“{{name}}” was not saved.',
    delete: '“{{name}}” was not removed.',
  },
  entryCount_one: '{{count, number}} item',
  entryCount_other: '{{count, number}} items',
  syncState: {
    synced: 'Synced',
    pending: 'Sync pending',
  },
  syncingCount_one: 'Syncing {{count, number}} change',
  syncingCount_other: 'Syncing {{count, number}} changes',
  pendingCount_one: '{{count, number}} change pending',
  pendingCount_other: '{{count, number}} changes pending',
  offlineHint: 'Changes will be synced later.',
  empty: {
    title: 'Your shortlist starts here',
    message: 'No favourites yet — tap the heart on any exposé.',
  },
  guest: {
    title: 'Keep a shortlist',
    message: 'Sign in to save favourites on all your devices and compare them.',
  },
  menu: {
    open: 'Open exposé',
    compare: 'Select for comparison',
    remove: 'Remove from favourites',
  },
  selection: {
    start: 'Compare',
    title_zero: 'Select',
    title_one: '{{count}} selected',
    title_other: '{{count}} selected',
    hint: 'Choose 2 to 4 items of one category.',
    otherCategory: 'Other category',
    compareCount: 'Compare {{count}}',
    unavailable: {
      title: 'Nothing to compare yet',
      message: 'Save at least 2 items of one category.',
    },
  },
  replace: {
    title: 'Replace an item',
    message: 'You can compare up to 4 items. Which one should “{{name}}” replace?',
    confirm: 'Replace',
  },
};
