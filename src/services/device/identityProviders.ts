import { applicationId } from 'expo-application';
import { AuthRequest, type AuthSessionResult, Prompt, exchangeCodeAsync } from 'expo-auth-session';
import { discovery as googleDiscovery } from 'expo-auth-session/providers/google';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { BuildSettings } from './buildSettings';
import type { DeviceServices, IdentityProvider } from './types';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const APPLE_RETURN_URL = 'plainstake://auth/apple';
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Returns null if the user cancelled. */
function getResponseParameters(result: AuthSessionResult): Record<string, string> | null {
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (CANCELLATION_ERRORS.includes(result.params.error ?? '')) return null;
  if (result.type === 'error') throw new Error(`The authorization failed with error code ${result.error?.code}`);
  return result.params;
}

function requireParameter(parameters: Record<string, string>, name: string): string {
  if (!parameters[name]) throw new Error(`The authorization response has no ${name}`);
  return parameters[name];
}

function createAppleProvider(clientId: string, apiUrl: string): IdentityProvider {
  return {
    async requestCredential(hashedNonce) {
      // Apple posts its response to an HTTPS address only. The server redirects it to APPLE_RETURN_URL.
      const request = new AuthRequest({
        clientId,
        redirectUri: `${apiUrl}/auth/apple/callback`,
        responseType: 'code id_token',
        scopes: ['email'],
        usePKCE: false,
        extraParams: { nonce: hashedNonce, response_mode: 'form_post' },
      });
      // AuthRequest encodes a space as "+", which Apple's native sign-in sheet does not decode.
      const url = (await request.makeAuthUrlAsync(APPLE_DISCOVERY)).replaceAll('+', '%20');
      const result = await openAuthSessionAsync(url, APPLE_RETURN_URL);
      if (result.type !== 'success') return null;

      const parameters = getResponseParameters(request.parseReturnUrl(result.url));
      if (!parameters) return null;
      return {
        idToken: requireParameter(parameters, 'id_token'),
        authorizationCode: requireParameter(parameters, 'code'),
      };
    },
  };
}

function createGoogleProvider(clientId: string): IdentityProvider {
  return {
    async requestCredential(hashedNonce) {
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce: hashedNonce },
      });
      const parameters = getResponseParameters(await request.promptAsync(googleDiscovery));
      if (!parameters) return null;

      const code = requireParameter(parameters, 'code');
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const { idToken } = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, googleDiscovery);
      if (!idToken) throw new Error('The token response from Google has no id_token');
      return { idToken };
    },
  };
}

export function createIdentityProviders(settings: BuildSettings): DeviceServices['identityProviders'] {
  const googleClientId = Platform.select({ ios: settings.googleIosClientId, android: settings.googleAndroidClientId });
  return {
    apple: settings.appleClientId ? createAppleProvider(settings.appleClientId, settings.apiUrl) : undefined,
    google: googleClientId ? createGoogleProvider(googleClientId) : undefined,
  };
}
