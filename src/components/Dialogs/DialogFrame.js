import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/layout';
import { useModalRegistration } from '../../stores/accessibility';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
});

/** A centered modal that stays above the keyboard. The backdrop and Back call `onDismiss`. */
function DialogFrame({ label, onDismiss, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dismissDialog = useEffectEvent(() => onDismiss?.());
  useModalRegistration();

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissDialog();
        return true;
      }
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Pressable
        role="button"
        aria-label={translate('common.close')}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.dialog,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
            style,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

export default DialogFrame;
