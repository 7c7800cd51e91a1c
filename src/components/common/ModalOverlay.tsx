import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../config';

interface ModalOverlayProps extends PropsWithChildren {
  isVisible: boolean;
  /** Read by screen readers. */
  label: string;
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  onShow?: () => void;
  style: StyleProp<ViewStyle>;
}

export function ModalOverlay({
  isVisible,
  label,
  onClose,
  onShow,
  style,
  children,
}: ModalOverlayProps) {
  const insets = useSafeAreaInsets();
  // A modal would otherwise cover the screen that a pressed alert opens.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible && isScreenFocused}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          // A flattened view would not receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingTop: insets.top + spacing.lg },
            style,
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1 },
});
