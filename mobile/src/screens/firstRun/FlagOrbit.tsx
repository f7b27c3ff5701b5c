import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppLogo } from '../../components/AppLogo';
import { Flag } from '../../components/Flag';
import { radii } from '../../theme/geometry';
import { useColors } from '../../theme/themes';

const MIN_SIZE = 180;
const MAX_SIZE = 290;
const WINDOW_HEIGHT_SHARE = 0.35;
const MAX_FLAG_COUNT = 12;
const FLAG_SIZE = 34;
const FLAG_BORDER = 3;

export function FlagOrbit({ countryCodes }: { countryCodes: string[] }): ReactElement {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const size = clamp((height * WINDOW_HEIGHT_SHARE) / fontScale, MIN_SIZE, MAX_SIZE);
  const center = size / 2;
  const radius = center - FLAG_SIZE / 2 - FLAG_BORDER;
  const shownCodes = countryCodes.slice(0, MAX_FLAG_COUNT);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
        <Circle cx={center} cy={center} r={radius * 0.64} fill={colors.primaryContainer} />
      </Svg>
      <AppLogo size={radius * 0.74} />
      {shownCodes.map((countryCode, index) => {
        const angle = (2 * Math.PI * index) / shownCodes.length;
        const flagStyle = {
          left: radius + radius * Math.sin(angle),
          top: radius - radius * Math.cos(angle),
          backgroundColor: colors.card,
          boxShadow: `0 2px 6px ${colors.shadow}`,
        };
        return (
          <View key={index} style={[styles.flag, flagStyle]}>
            <Flag countryCode={countryCode} size={FLAG_SIZE} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  flag: { position: 'absolute', padding: FLAG_BORDER, borderRadius: radii.round },
});
