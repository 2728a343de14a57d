export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  screenPadding: 16,
} as const;

export const radius = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  minTouchTarget: 44,
  borderWidth: 1,
  buttonLarge: 52,
  buttonMedium: 44,
  textField: 48,
  searchBar: 52,
  /** A wide button moves to its own row rather than leave a text less than this. */
  minTextBesideButton: 130,
  chip: 36,
  badge: 22,
  navigationBar: 52,
  tabBar: 52,
  actionBar: 76,
  mapPin: 32,
  regionStroke: 3,
  clusterSmall: 38,
  clusterLarge: 44,
  iconSmall: 16,
  iconMedium: 20,
  iconLarge: 24,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0px 1px 2px rgba(11, 15, 25, 0.04)',
  marker: '0px 1px 3px rgba(11, 15, 25, 0.3)',
  floating: '0px 4px 14px rgba(11, 15, 25, 0.14)',
  sheet: '0px -4px 24px rgba(11, 15, 25, 0.12)',
} as const;

export const durationsMs = {
  fast: 120,
  standard: 180,
  slow: 260,
  mapCamera: 400,
  skeletonPulse: 1200,
  toastVisible: 4000,
} as const;

export const sheetSpring = { damping: 28, stiffness: 280, mass: 1 } as const;
