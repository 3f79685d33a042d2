import { type AxiosInstance, create } from 'axios';

import { getApiUrl } from '@/services/api/client';
import type { IdentityProviderName } from '@/services/device/types';

export interface Outbox {
  emails: { id: string; to: string; subject: string; body: string }[];
  pushes: { id: string; token: string; title: string; body: string; link: string }[];
  broker_orders: { symbol: string; side: 'buy' | 'sell'; quantity: string }[];
}

function getClient(): AxiosInstance {
  return create({ baseURL: `${getApiUrl()}/dev` });
}

export async function getOutbox(): Promise<Outbox> {
  return (await getClient().get('/outbox')).data;
}

export async function createSampleSession(): Promise<{ access: string; refresh: string }> {
  const body = { email: 'sample@example.com', broker_ids: ['alder'], mode: 'trading' };
  return (await getClient().post('/sessions', body)).data;
}

export async function createIdentityToken(
  provider: IdentityProviderName,
  nonce: string,
  email: string,
): Promise<string> {
  return (await getClient().post('/identity-tokens', { provider, nonce, email })).data.id_token;
}
