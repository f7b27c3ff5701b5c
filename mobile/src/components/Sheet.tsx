import { useEffect, type PropsWithChildren, type ReactElement, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../i18n/useLocale';
import { BORDER_WIDTH, GUTTER, radii, spacing } from '../theme/geometry';
import { useColors } from '../theme/themes';
import { AppText } from './AppText';
import { SquareButton } from './SquareButton';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 200;

export interface SheetControl {
  onClose: () => void;
}

interface SheetProps extends PropsWithChildren<SheetControl> {
  title: string;
  /** Takes the focus once the sheet is shown. With `autoFocus`, Android opens no keyboard. */
  fieldRef?: RefObject<TextInput | null>;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({ title, fieldRef, onClose, children }: SheetProps): ReactElement {
  const { t } = useLocale();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => fieldRef?.current?.focus()}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.border },
            slideStyle,
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="stateTitle" style={styles.title}>
              {title}
            </AppText>
            <SquareButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: BORDER_WIDTH,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: GUTTER },
  title: { flex: 1 },
  content: { paddingHorizontal: GUTTER, gap: spacing.md },
});
