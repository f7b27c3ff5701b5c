import { palette } from './palette';

const sharedColors = {
  badge: palette.red600,
  onBadge: palette.white,
  onImageTile: palette.sage600,
  imageButton: palette.white,
  onImageButton: palette.sage900,
  onImageButtonActive: palette.forest600,
  scrim: palette.blackAlpha50,
  shadow: palette.blackAlpha16,
  cameraBackground: palette.black,
  cameraScrim: palette.blackAlpha60,
  cameraControl: palette.charcoalAlpha85,
  onCamera: palette.white,
};

export const lightColors = {
  ...sharedColors,
  background: palette.sage50,
  tabBar: palette.white,
  card: palette.white,
  inset: palette.sage100,
  border: palette.sage200,
  outline: palette.sage400,
  text: palette.sage900,
  secondaryText: palette.sage600,
  primary: palette.forest600,
  onPrimary: palette.white,
  primaryContainer: palette.forest100,
  segment: palette.white,
  segmentBorder: palette.sage200,
  onSegment: palette.sage900,
  bestRow: palette.forest50,
  saving: palette.forest700,
  onSaving: palette.white,
  banner: palette.amber100,
  onBanner: palette.amber800,
  error: palette.red600,
  onError: palette.white,
  errorContainer: palette.red100,
  imageTile: palette.sage75,
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

export const darkColors: Colors = {
  ...sharedColors,
  background: palette.navy900,
  tabBar: palette.navy850,
  card: palette.navy800,
  inset: palette.navy700,
  border: palette.navy600,
  outline: palette.navy400,
  text: palette.cream100,
  secondaryText: palette.navy300,
  primary: palette.amber500,
  onPrimary: palette.amber950,
  primaryContainer: palette.amber900,
  segment: palette.amber900,
  segmentBorder: palette.amber500,
  onSegment: palette.amber500,
  bestRow: palette.forest900,
  saving: palette.forest300,
  onSaving: palette.navy900,
  banner: palette.amber900,
  onBanner: palette.amber200,
  error: palette.red300,
  onError: palette.red900,
  errorContainer: palette.red900,
  imageTile: palette.sage150,
};

/** The same in both themes. */
export const toastColors = {
  background: palette.navy600,
  text: palette.cream100,
  action: palette.amber500,
};
