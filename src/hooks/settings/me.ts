import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useSession, useSessionState } from '@/hooks/auth/session';
import { BROKER_REQUEST_TIMEOUT_MS } from '@/services/api/client';
import {
  type CurrentUser,
  acceptDisclaimer,
  confirmEmailChange,
  deleteCurrentUser,
  getCurrentUserOptions,
  getCurrentUserQueryKey,
  requestEmailChange,
  updateCurrentUser,
} from '@/services/api/generated';

type UserMutation<Variables> = UseMutationResult<{ data: CurrentUser }, Error, Variables>;

const DEFAULT_CURRENCY = 'USD';

export function useMeQuery(): UseQueryResult<CurrentUser> {
  const isSignedIn = useSessionState().status === 'signedIn';
  return useQuery({ ...getCurrentUserOptions(), enabled: isSignedIn });
}

export function useDisplayCurrency(): string {
  return useMeQuery().data?.display_currency ?? DEFAULT_CURRENCY;
}

/** Stores the user that `sendRequest` returns. */
function useUserMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: CurrentUser }>,
  onSuccess?: () => void,
): UserMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess({ data: user }) {
      queryClient.setQueryData(getCurrentUserQueryKey(), user);
      onSuccess?.();
    },
  });
}

export function useAcceptDisclaimerMutation(): UserMutation<void> {
  return useUserMutation(() => acceptDisclaimer());
}

export function useDisplayCurrencyMutation(): UserMutation<string> {
  const queryClient = useQueryClient();
  return useUserMutation(
    (currency: string) => updateCurrentUser({ body: { display_currency: currency } }),
    // The server converts amounts, so most responses depend on the currency.
    () => void queryClient.invalidateQueries(),
  );
}

export function useTimeZoneMutation(): UserMutation<string> {
  return useUserMutation((timeZone: string) => updateCurrentUser({ body: { time_zone: timeZone } }));
}

export function useRequestEmailChangeMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email: string) => requestEmailChange({ body: { email } }) });
}

export function useConfirmEmailChangeMutation(email: string): UserMutation<string> {
  return useUserMutation((code: string) => confirmEmailChange({ body: { email, code } }));
}

export function useDeleteAccountMutation(): UseMutationResult<unknown, Error, void> {
  const session = useSession();
  return useMutation({
    mutationFn: () => deleteCurrentUser({ timeout: BROKER_REQUEST_TIMEOUT_MS }),
    onSuccess: () => session.end('deleted'),
  });
}
