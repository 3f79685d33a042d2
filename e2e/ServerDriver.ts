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

  async runJob(name: string): Promise<void> {
    await this.request.post(`/dev/jobs/${name}`);
  }

  async getOutbox(): Promise<Outbox> {
    return (await this.request.get('/dev/outbox')).json();
  }
}
