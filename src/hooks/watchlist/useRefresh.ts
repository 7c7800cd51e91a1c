import { useState } from 'react';
import { useToast } from '../../contexts';
import { ApiError } from '../../services';

/** Tracks a refresh that the user asked for. Background refetches show no indicator. */
export function useRefresh(fetchData: () => Promise<unknown>) {
  const { showToast } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    try {
      await fetchData();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      showToast({ message: error.message });
    } finally {
      setIsRefreshing(false);
    }
  }

  return { isRefreshing, refreshData };
}
