import { useWindowDimensions } from 'react-native';

// Window sizes in dp per unit of font scale.
const MIN_COMPACT_WIDTH = 340;
const MIN_REGULAR_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 700;

/** How much text fits on a line: 'compact' on a small phone, 'narrow' with large text. */
export function useWidthClass(): 'narrow' | 'compact' | 'regular' {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_COMPACT_WIDTH) return 'narrow';
  return width / fontScale < MIN_REGULAR_WIDTH ? 'compact' : 'regular';
}

export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
