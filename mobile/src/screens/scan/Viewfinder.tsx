import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '../../theme/geometry';
import { useColors } from '../../theme/themes';

const WIDTH = 300;
const HEIGHT = 170;
const LINE_TRAVEL = 60;
const SWEEP_DURATION_MS = 1800;
const CORNER_THICKNESS = 4;
const CORNER_OFFSET = -CORNER_THICKNESS;

const CORNER_STYLES = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '90deg' }] },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '180deg' }] },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET, transform: [{ rotate: '270deg' }] },
];

export function Viewfinder(): ReactElement {
  const { primary } = useColors();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : -LINE_TRAVEL);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    offset.set(withRepeat(withTiming(LINE_TRAVEL, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, offset]);

  const lineStyle = { backgroundColor: primary, boxShadow: `0 0 10px 1px ${primary}` };
  return (
    <View style={styles.frame}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle, { borderColor: primary }]} />
      ))}
      <Animated.View style={[styles.line, lineStyle, sweepStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, justifyContent: 'center', zIndex: 1 },
  corner: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderTopLeftRadius: radii.badge,
  },
  line: { height: 2, marginHorizontal: spacing.md },
});
