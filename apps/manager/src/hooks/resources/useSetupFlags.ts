import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

interface SetupFlags {
  isDismissed?: boolean;
  hasSharedLabels?: boolean;
}

function getQueryKey(siteId: string): string[] {
  return ['setupFlags', siteId];
}

/** What only this phone knows of a site's set-up. It is in the query cache, which sign-out deletes. */
export function useSetupFlags(siteId: string): SetupFlags {
  const { data } = useQuery<SetupFlags>({
    queryKey: getQueryKey(siteId),
    queryFn: skipToken,
    meta: { persistence: 'essential' },
  });
  return data ?? {};
}

export function useSetSetupFlag(): (siteId: string, flagName: keyof SetupFlags) => void {
  const queryClient = useQueryClient();
  return (siteId, flagName) => {
    queryClient.setQueryData<SetupFlags>(getQueryKey(siteId), (flags) => ({
      ...flags,
      [flagName]: true,
    }));
  };
}
