import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/geometry';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface Note {
  icon: IconName;
  text: string;
  isPositive?: boolean;
}

export function IconNote({ icon, text, isPositive = false }: Note): ReactElement {
  const color = isPositive ? 'saving' : 'secondaryText';
  return (
    <View style={styles.line}>
      <AppIcon name={icon} size={15} color={color} />
      <AppText variant={isPositive ? 'captionStrong' : 'caption'} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1, flexShrink: 1 },
  text: { flexShrink: 1 },
});
