import { spacing } from '../../../theme/geometry';

export const FLAG_SIZE = 28;
export const FLAG_GAP = 10;
export const ROW_PADDING = spacing.md;
export const MIN_ROW_HEIGHT = 56;
