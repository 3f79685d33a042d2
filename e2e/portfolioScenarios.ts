// Small markets whose figures can be checked by hand.

const [PREVIOUS_DAY, CURRENT_DAY] = ['2026-03-02', '2026-03-03'];

export function buildCloses(previousClose: number, currentClose = previousClose) {
  return { [PREVIOUS_DAY]: previousClose, [CURRENT_DAY]: currentClose };
}

/** Two trading days, with the euro at 0.92 and the yen at 150. */
function buildScenario(instruments: object[], accounts: object[]) {
  return {
    benchmark: buildCloses(1000, 1004),
    fx_rates: { EUR: { [CURRENT_DAY]: 0.92 }, JPY: { [CURRENT_DAY]: 150 } },
    instruments,
    accounts,
  };
}

/** Worth $1,000, of which AAA is 35%, at both a trading and a read-only broker. */
export const THOUSAND_DOLLAR_SCENARIO = buildScenario(
  [
    { symbol: 'AAA', name: 'Acme Chips', sector: 'Technology', closes: buildCloses(34, 35) },
    { symbol: 'BBB', name: 'Bolt Energy', sector: 'Energy', closes: buildCloses(15) },
  ],
  ['alder', 'birchwood'].map((brokerId) => ({
    broker_id: brokerId,
    name: 'Individual',
    cash_balance: 500,
    holdings: [
      { symbol: 'AAA', quantity: 10, cost_basis: 300 },
      { symbol: 'BBB', quantity: 10, cost_basis: 200 },
    ],
  })),
);

/** An eight-figure total, a long name, a tiny quantity, a loss, and missing prices and cost bases. */
export const HARD_CONTENT_SCENARIO = buildScenario(
  [
    {
      symbol: 'GLOBX',
      name: 'Global Small-Capitalization Sustainable Value Index Fund Adm.',
      asset_type: 'fund',
      closes: buildCloses(104, 100),
    },
    { symbol: 'BRK.A', name: 'Berkshire Hathaway', sector: 'Communication Services', closes: buildCloses(700_000) },
    { symbol: 'PENY', name: 'Penny Mining', sector: 'Materials', closes: buildCloses(0.005, 0.0042) },
  ],
  [
    {
      broker_id: 'alder',
      name: 'Joint brokerage account with rights of survivorship',
      cash_balance: -1_050.2,
      holdings: [
        { symbol: 'GLOBX', quantity: 123_456.78, cost_basis: 13_500_000 },
        { symbol: 'BRK.A', quantity: 0.000123 },
        { symbol: 'PENY', quantity: 25_000, cost_basis: 900 },
        { symbol: 'OLDCO', quantity: 43, last_price: 20 },
        { symbol: 'PRIVATE', quantity: 100 },
      ],
    },
    { broker_id: 'alder', name: 'Empty IRA', holdings: [] },
  ],
);

export function buildLargeScenario(holdingCount: number) {
  const symbols = Array.from({ length: holdingCount }, (_, index) => `S${String(index + 1).padStart(3, '0')}`);
  return buildScenario(
    symbols.map((symbol, index) => ({
      symbol,
      name: `Company ${symbol}`,
      sector: `Sector ${(index % 11) + 1}`,
      closes: buildCloses(100, 97 + (index % 7)),
    })),
    [
      {
        broker_id: 'alder',
        name: 'Individual',
        holdings: symbols.map((symbol, index) => ({ symbol, quantity: holdingCount - index })),
      },
    ],
  );
}
