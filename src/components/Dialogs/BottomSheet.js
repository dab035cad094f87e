import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import ThemedText from '../Display/ThemedText';
import ModalizeSheet from '../Overrides/ModalizeSheet';
import DialogFrame from './DialogFrame';

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  dialog: { paddingHorizontal: 8, paddingVertical: 20 },
});

/** A sheet from the bottom of a phone, or a centered dialog in the wide layout. Its content scrolls. */
function BottomSheet({ isVisible, title, onClose, children }) {
  const isWide = useWideLayout();
  // True from opening until the closing animation has ended.
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted && !isWide) {
    setIsMounted(true);
  }

  const label = title ?? translate('common.options');
  const header = title ? (
    <ThemedText
      variant="titleLarge"
      role="heading"
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </ThemedText>
  ) : null;

  function handleClosed() {
    setIsMounted(false);
    onClose();
  }

  if (isWide) {
    return (
      isVisible && (
        <DialogFrame label={label} onDismiss={onClose} style={styles.dialog}>
          {header}
          <ScrollView keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </DialogFrame>
      )
    );
  }
  return (
    isMounted && (
      <Portal>
        <ModalizeSheet
          isVisible={isVisible}
          label={label}
          header={header}
          onClosed={handleClosed}
        >
          {children}
        </ModalizeSheet>
      </Portal>
    )
  );
}

export default BottomSheet;
