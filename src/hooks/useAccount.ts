import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/providers/servicesContext';
import type { ApiSchemas } from '@/services/api/sendRequest';

import { useSession } from './useSession';

/** The signed-in account as the server holds it. Makes no request while signed out. */
export function useAccount(): UseQueryResult<ApiSchemas['AccountResponse']> {
  const { apiClient } = useServices();
  const isSignedIn = useSession() !== null;
  return useQuery({ queryKey: ['account'], queryFn: apiClient.getAccount, enabled: isSignedIn });
}
