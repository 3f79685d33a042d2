import type { LinkedAccount, LinkedConnection } from '@/services/api/generated';

export function buildAccount(overrides: Partial<LinkedAccount> = {}): LinkedAccount {
  return {
    id: 'account-1',
    connection_id: 'connection-1',
    broker_id: 'alder',
    broker_name: 'Alder Securities',
    name: 'Individual',
    type: 'individual',
    is_taxable: true,
    currency: 'USD',
    cash_balance: '2000',
    mode: 'read_only',
    connection_status: 'active',
    can_trade: false,
    supports_trading: true,
    supports_fractional_shares: false,
    ...overrides,
  };
}

export function buildConnection(overrides: Partial<LinkedConnection> = {}): LinkedConnection {
  return {
    id: 'connection-1',
    broker_id: 'alder',
    broker_name: 'Alder Securities',
    mode: 'read_only',
    status: 'active',
    supports_trading: true,
    last_sync_at: '2026-03-03T19:41:00Z',
    created_at: '2026-03-02T15:00:00Z',
    accounts: [buildAccount()],
    ...overrides,
  };
}
