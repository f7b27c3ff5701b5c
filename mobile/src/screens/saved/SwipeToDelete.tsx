import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { useLocale } from '../../i18n/useLocale';
import { radii, spacing } from '../../theme/geometry';
import { useColors } from '../../theme/themes';

interface SwipeToDeleteProps extends PropsWithChildren {
  itemId: string;
  onDelete: () => void;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this cell, which would move an open swipe to another item.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  // Screen readers use the row's accessibility action instead of this covered button.
  function renderDeleteButton(): ReactElement {
    return (
      <Pressable
        aria-hidden
        onPress={onDelete}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={[styles.fill, { backgroundColor: colors.badge }]} />
        <AppIcon name="trash-can-outline" color="onBadge" />
        <AppText variant="captionStrong" color="onBadge">
          {t('common.delete')}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  button: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  // Extends under the row's rounded corners.
  fill: { position: 'absolute', inset: 0, left: -radii.card },
  pressed: { opacity: 0.7 },
});
