import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { isKnownCountry } from '../domain/countries';
import { radii } from '../theme/geometry';
import { useColors } from '../theme/themes';
import flags from './flags.generated.json';

interface FlagProps {
  countryCode: string;
  size: number;
}

export const Flag = memo(function Flag({ countryCode, size }: FlagProps): ReactElement {
  const colors = useColors();
  const xml = isKnownCountry(countryCode) ? flags[countryCode] : flags.XX;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <SvgXml xml={xml} width={size} height={size} />
      <View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.shadow }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, overflow: 'hidden' },
  edge: { borderRadius: radii.round, borderWidth: StyleSheet.hairlineWidth },
});
