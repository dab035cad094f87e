import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a `refreshControl` element that spins only for the user's own pull. */
export function usePullToRefresh(refresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return refresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
