/** The system's accessibility settings, read once so that a component has them on its first render. */
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useAccessibilityStore = create(() => ({
  isMotionReduced: false,
  hasScreenReader: false,
  modalCount: 0,
}));

function watchSetting(name, initialValue, eventName) {
  const storeValue = (value) =>
    useAccessibilityStore.setState({ [name]: value });
  initialValue.then(storeValue);
  return AccessibilityInfo.addEventListener(eventName, storeValue);
}

/** Tracks the settings, and returns the function that stops tracking. */
export function watchAccessibility() {
  const subscriptions = [
    watchSetting(
      'isMotionReduced',
      AccessibilityInfo.isReduceMotionEnabled(),
      'reduceMotionChanged'
    ),
    watchSetting(
      'hasScreenReader',
      AccessibilityInfo.isScreenReaderEnabled(),
      'screenReaderChanged'
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function changeModalCount(difference) {
  useAccessibilityStore.setState(({ modalCount }) => ({
    modalCount: modalCount + difference,
  }));
}

/** Hides the screens from a screen reader while the calling dialog or sheet is mounted. */
export function useModalRegistration() {
  useEffect(() => {
    changeModalCount(1);
    return () => changeModalCount(-1);
  }, []);
}

export function useAreScreensHidden() {
  return useAccessibilityStore(
    (state) => state.hasScreenReader && state.modalCount > 0
  );
}
