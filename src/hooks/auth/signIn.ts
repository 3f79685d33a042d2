import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { useDeviceServices } from '@/hooks/useDeviceServices';
import { requestSignInCode, signInWithApple, signInWithGoogle, verifySignInCode } from '@/services/api/generated';
import type { IdentityProviderName } from '@/services/device/types';

import { useAppConfigQuery } from './appConfig';
import { useSession } from './session';

const SIGN_IN_OPERATIONS = { apple: signInWithApple, google: signInWithGoogle };

export function useRequestSignInCodeMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ body: { email } }) });
}

export function useCodeSignInMutation(email: string): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({
    async mutationFn(code: string) {
      const { data: tokens } = await verifySignInCode({ body: { email, code } });
      await session.start(tokens);
    },
  });
}

/** Returns the providers that both this build and the server are configured for. */
export function useEnabledIdentityProviders(): IdentityProviderName[] {
  const { identityProviders } = useDeviceServices();
  const { data: config } = useAppConfigQuery();
  return (['apple', 'google'] as const).filter((name) => identityProviders[name] && config?.[`is_${name}_enabled`]);
}

export function useProviderSignInMutation(): UseMutationResult<void, Error, IdentityProviderName> {
  const { identityProviders } = useDeviceServices();
  const session = useSession();
  return useMutation({
    async mutationFn(name: IdentityProviderName) {
      // The provider sees only the hash, so an intercepted ID token cannot be used without the nonce.
      const nonce = randomUUID();
      const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const credential = await identityProviders[name]?.requestCredential(hashedNonce);
      if (!credential) return;
      const body = { id_token: credential.idToken, authorization_code: credential.authorizationCode, nonce };
      const { data: tokens } = await SIGN_IN_OPERATIONS[name]({ body });
      await session.start(tokens);
    },
  });
}

export function useReconnectMutation(): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({ mutationFn: () => session.reconnect() });
}
