import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '../theme/geometry';
import { useColors } from '../theme/themes';

const THUMB_TRAVEL = 20;
const TIMING_CONFIG = { duration: 140 };

interface ToggleProps {
  isOn: boolean;
  isDisabled: boolean;
}

/** The shape of a Material 3 switch, which Paper's Switch lacks. Its row handles the press. */
export function Toggle({ isOn, isDisabled }: ToggleProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING_CONFIG) },
      { scale: withTiming(isOn ? 1 : 0.67, TIMING_CONFIG) },
    ],
  }));
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.inset, borderColor: colors.outline };
  const thumbColor = isOn ? colors.onPrimary : colors.outline;
  return (
    <View style={[styles.track, trackStyle, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderWidth: 2, borderRadius: radii.round },
  thumb: { width: 22, height: 22, borderRadius: radii.round },
  disabled: { opacity: 0.5 },
});
