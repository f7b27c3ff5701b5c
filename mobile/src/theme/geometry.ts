export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = {
  badge: 10,
  chip: 14,
  image: 14,
  control: 16,
  card: 20,
  sheet: 24,
  round: 999,
} as const;

export const GUTTER = spacing.lg;
export const GRID_GAP = spacing.md;
export const BORDER_WIDTH = 1;
export const MIN_TOUCH_SIZE = 48;
export const TAB_BAR_HEIGHT = 62;
/** How far the Scan button rises above the tab bar. */
export const SCAN_BUTTON_RISE = 22;
/** Bottom padding that lets the end of a tab's content scroll clear of the Scan button. */
export const TAB_CONTENT_PADDING = SCAN_BUTTON_RISE + spacing.lg;
