import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import ErrorBoundary from '../components/Screens/ErrorBoundary';

const styles = StyleSheet.create({ scene: { flex: 1 } });

/** Wraps a tab's screen. A browser keeps the other tabs in its page, where Tab must not reach them. */
function TabScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={styles.scene}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

export default TabScene;
