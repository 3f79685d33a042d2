import type { IdentityProvider, IdentityProviderName } from '@/services/device/types';

import { createIdentityToken } from '../devApi';
import { showSystemPrompt } from '../tools/SystemPrompt';

function createFakeProvider(name: IdentityProviderName, title: string): IdentityProvider {
  const email = `${name}-user@example.com`;
  return {
    async requestCredential(hashedNonce) {
      const isAccepted = await showSystemPrompt(title, `Continue as ${email}?`, { Continue: true, Cancel: false });
      return isAccepted ? { idToken: await createIdentityToken(name, hashedNonce, email) } : null;
    },
  };
}

export const fakeIdentityProviders = {
  apple: createFakeProvider('apple', 'Sign in with Apple'),
  google: createFakeProvider('google', 'Sign in with Google'),
};
