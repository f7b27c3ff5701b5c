import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRetryFailedQueries } from '../queries/useConnectivity';
import { useColors } from '../theme/themes';

/** Pull to refresh. The spinner shows only for a pull, not for a background refetch. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const retryFailedQueries = useRetryFailedQueries();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const request = refetch();
    retryFailedQueries();
    await request;
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
