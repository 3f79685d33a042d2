import { type UseQueryResult, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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

const DEFAULT_CURRENCY = 'USD';

export function useMeQuery(): UseQueryResult<CurrentUser> {
  const isSignedIn = useSessionState().status === 'signedIn';
  return useQuery({ ...getCurrentUserOptions(), enabled: isSignedIn });
}

export function useDisplayCurrency(): string {
  return useMeQuery().data?.display_currency ?? DEFAULT_CURRENCY;
}

/** A mutation whose response is the updated user. */
function useUserMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: CurrentUser }>,
  onSuccess?: () => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess({ data: user }) {
      queryClient.setQueryData(getCurrentUserQueryKey(), user);
      onSuccess?.();
    },
  });
}

export function useAcceptDisclaimerMutation() {
  return useUserMutation(() => acceptDisclaimer());
}

export function useDisplayCurrencyMutation() {
  const queryClient = useQueryClient();
  return useUserMutation(
    (currency: string) => updateCurrentUser({ body: { display_currency: currency } }),
    // The server converts amounts, so most responses depend on the currency.
    () => void queryClient.invalidateQueries(),
  );
}

export function useTimeZoneMutation() {
  return useUserMutation((timeZone: string) => updateCurrentUser({ body: { time_zone: timeZone } }));
}

export function useRequestEmailChangeMutation() {
  return useMutation({ mutationFn: (email: string) => requestEmailChange({ body: { email } }) });
}

export function useConfirmEmailChangeMutation(email: string) {
  return useUserMutation((code: string) => confirmEmailChange({ body: { email, code } }));
}

export function useDeleteAccountMutation() {
  const session = useSession();
  return useMutation({
    mutationFn: () => deleteCurrentUser({ timeout: BROKER_REQUEST_TIMEOUT_MS }),
    onSuccess: () => session.end('deleted'),
  });
}
