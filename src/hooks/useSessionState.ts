import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** Like useState, but the value outlives the screen and lasts until sign-out. */
export function useSessionState<T>(
  name: string,
  initialValue: T,
): [T, (update: (value: T) => T) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['sessionState', name];
  const { data = initialValue } = useQuery<T>({ queryKey, queryFn: skipToken });
  return [
    data,
    (update) => queryClient.setQueryData<T>(queryKey, (value = initialValue) => update(value)),
  ];
}
