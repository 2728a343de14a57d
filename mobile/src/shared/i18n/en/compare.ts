import type { compare as german } from '../de/compare';

export const compare: typeof german = {
  title: 'Compare',
  change: 'Change',
  share: 'Share comparison',
  shareFailed: 'The PDF could not be created',
  best: 'best value',
  bestCount_zero: 'Best in none',
  bestCount_one: 'Best in {{count}}',
  bestCount_other: 'Best in {{count}}',
  swipeHint: 'Swipe sideways',
  unknown: 'not stated',
  distances: 'Straight-line distances',
  invalid: {
    title: 'Nothing to compare',
    message: 'Select 2 to 4 entries of the same category in your favourites.',
    action: 'Open favourites',
  },
  document: {
    title: '{{category}} compared',
    createdAt: 'Created on {{date}}',
    openListing: 'Open exposé',
    sources: 'Source and date',
    legend: 'Best value of the row',
  },
};
