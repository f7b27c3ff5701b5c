import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { useWidthClass } from '../theme/windowSize';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: IconName;
  message: string;
  onRetry?: () => void;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({ icon, message, onRetry, onPress }: BannerProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const isNarrow = useWidthClass() === 'narrow';
  const banner = (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors.banner }]}>
      <AppIcon name={icon} size={18} color="onBanner" />
      <View style={isNarrow ? styles.stack : styles.line}>
        <AppText variant="note" color="onBanner" style={styles.message}>
          {message}
        </AppText>
        {onRetry && <TextButton label={t('common.retry')} color="onBanner" onPress={onRetry} />}
      </View>
      {onPress && <AppIcon name="chevron-right" size={18} color="onBanner" />}
    </View>
  );
  if (!onPress) return banner;

  return (
    <SpringPressable hitSlop={spacing.xs} onPress={onPress}>
      {banner}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
  },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stack: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  message: { flexShrink: 1 },
});
