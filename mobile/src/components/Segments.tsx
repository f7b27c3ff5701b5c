import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';
import { TAB_ROLE } from './tabRole';

interface SegmentsProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function Segments<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.segment, borderColor: colors.segmentBorder };
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.inset }]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onSegment' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {getLabel(value)}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.control - spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
});
