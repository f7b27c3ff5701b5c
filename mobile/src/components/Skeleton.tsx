import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocale } from '../i18n/useLocale';
import { radii } from '../theme/geometry';
import { useColors } from '../theme/themes';

const PULSE_DURATION_MS = 800;

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `SkeletonBlock` children, and is one "Loading" element to a screen reader. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.image,
}: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
