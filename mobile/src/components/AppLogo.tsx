import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const CORNER_RATIO = 0.26;

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
