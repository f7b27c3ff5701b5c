import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { SpringPressable } from '../components/SpringPressable';
import { TAB_ROLE } from '../components/tabRole';
import { useLocale } from '../i18n/useLocale';
import { radii, SCAN_BUTTON_RISE, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import type { TabParamList } from './routes';

const SCAN_BUTTON_SIZE = 62;

const TABS = {
  Deals: { labelKey: 'tabs.deals', icon: 'tag-outline', selectedIcon: 'tag' },
  Search: { labelKey: 'tabs.search', icon: 'magnify', selectedIcon: 'magnify' },
  Scan: { labelKey: 'tabs.scan', icon: 'barcode-scan', selectedIcon: 'barcode-scan' },
  Saved: { labelKey: 'tabs.saved', icon: 'bookmark-outline', selectedIcon: 'bookmark' },
  Settings: { labelKey: 'tabs.settings', icon: 'cog-outline', selectedIcon: 'cog' },
} as const;

interface TabButtonProps {
  tab: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const { labelKey, icon, selectedIcon } = TABS[tab];
  const isRaised = tab === 'Scan';
  const raisedStyle = {
    backgroundColor: colors.primary,
    borderColor: colors.tabBar,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
  return (
    <SpringPressable
      role={TAB_ROLE}
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isRaised && styles.raisedButton]}
    >
      {isRaised ? (
        <View style={[styles.raisedCircle, raisedStyle]}>
          <AppIcon name={icon} size={28} color="onPrimary" />
        </View>
      ) : (
        <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}>
          <AppIcon
            name={isSelected ? selectedIcon : icon}
            color={isSelected ? 'primary' : 'secondaryText'}
          />
        </View>
      )}
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
      >
        {t(labelKey)}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center' },
  raisedButton: { marginTop: -SCAN_BUTTON_RISE },
  pill: {
    width: 56,
    height: 30,
    marginTop: spacing.sm,
    marginBottom: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    // Without this, Android loses the radius when the background colour is added later.
    overflow: 'hidden',
  },
  raisedCircle: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
  },
});
