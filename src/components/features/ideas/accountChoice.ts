import type { LinkedAccount } from '@/services/api/generated';

/** Prefers an account that can trade. */
export function chooseDefaultAccount(accounts: LinkedAccount[]): LinkedAccount | undefined {
  return accounts.find(({ can_trade }) => can_trade) ?? accounts[0];
}
