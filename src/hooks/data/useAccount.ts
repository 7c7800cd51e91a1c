import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts';
import type { Account } from '../../types';
import { useServerData, type ServerData } from './useServerData';

export function useAccount(): ServerData<Account> {
  const { cache } = useServices();
  return useServerData('account', useQuery(cache.queries.account));
}
