import {useState} from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** List props that show the spinner for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch: () => unknown): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
