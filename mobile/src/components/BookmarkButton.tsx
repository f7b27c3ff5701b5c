import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReceivedListing } from '../domain/catalog';
import { MIN_TOUCH_SIZE, radii } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { AppIcon } from './AppIcon';
import { SpringPressable } from './SpringPressable';
import { useBookmarkToggle } from './useBookmarkToggle';

const ICON_COLORS = {
  image: { on: 'onImageButtonActive', off: 'onImageButton' },
  card: { on: 'primary', off: 'secondaryText' },
} as const;

interface BookmarkButtonProps {
  received: ReceivedListing;
  surface: keyof typeof ICON_COLORS;
}

/** Subscribes to its own bookmark only, so a toggle renders no card again. */
export function BookmarkButton({ received, surface }: BookmarkButtonProps): ReactElement {
  const colors = useColors();
  const { isBookmarked, icon, label, onPress } = useBookmarkToggle(received);
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, surface === 'image' && { backgroundColor: colors.imageButton }]}>
        <AppIcon name={icon} size={21} color={ICON_COLORS[surface][isBookmarked ? 'on' : 'off']} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: 6, borderRadius: radii.round },
});
