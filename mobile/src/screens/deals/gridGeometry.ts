import { GRID_GAP, GUTTER } from '../../theme/geometry';

export const CELL_PADDING = GRID_GAP / 2;
export const GRID_PADDING = GUTTER - CELL_PADDING;
export const CARD_IMAGE_HEIGHT = 120;
