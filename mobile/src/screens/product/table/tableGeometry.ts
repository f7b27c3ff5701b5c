export const FLAG_SIZE = 28;
export const FLAG_GAP = 9;
export const ROW_PADDING = 10;
export const MIN_ROW_HEIGHT = 56;
