import type { APIRequestContext } from '@playwright/test';

import type { Outbox } from '../dev/devApi';

interface MarketChanges {
  prices?: Record<string, number>;
  fx_rates?: Record<string, number>;
  is_open?: boolean;
}

/** Controls the fake providers through the /dev routes. */
export class ServerDriver {
  constructor(readonly request: APIRequestContext) {}

  /** An empty object loads the default scenario. */
  async reset(scenario: object): Promise<void> {
    await this.request.post('/dev/reset', { data: scenario });
  }

  async setMarket(changes: MarketChanges): Promise<void> {
    await this.request.patch('/dev/market', { data: changes });
  }

  /** The keys are the values of `Failure` in server/dev/failures.py. */
  async setFailures(failures: Record<string, boolean>): Promise<void> {
    await this.request.patch('/dev/failures', { data: failures });
  }

  async getLatestCode(email: string): Promise<string> {
    const { emails } = await this.getOutbox();
    const code = emails.findLast(({ to }) => to === email)?.body.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`The outbox has no code for ${email}`);
    return code;
  }

  async runJob(name: string): Promise<void> {
    await this.request.post(`/dev/jobs/${name}`);
  }

  async getOutbox(): Promise<Outbox> {
    return (await this.request.get('/dev/outbox')).json();
  }
}
