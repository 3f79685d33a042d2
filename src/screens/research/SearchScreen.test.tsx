import { screen, userEvent } from '@testing-library/react-native';

import { stubApi } from '@test/api';
import { buildPortfolio } from '@test/factories/portfolio';
import { buildInstrumentSummary } from '@test/factories/research';
import { renderScreen } from '@test/render';

const getSearchField = () => screen.getByLabelText('Company, fund or symbol');

beforeEach(() => stubApi('GET /portfolio', buildPortfolio()));

describe('SearchScreen', () => {
  it('suggests the user’s holdings before anything is typed', async () => {
    await renderScreen('Search');

    expect(await screen.findByRole('button', { name: /Nvidia/ })).toBeVisible();
  });

  it('searches for the trimmed text', async () => {
    const handler = stubApi('GET /instruments', { results: [buildInstrumentSummary()] });
    await renderScreen('Search');

    await userEvent.paste(getSearchField(), ' s&p 500 ');
    await screen.findByText('NVIDIA Corporation');

    expect(handler.mock.lastCall?.[0].query).toEqual({ query: 's&p 500' });
  });

  it('opens the research of a result', async () => {
    stubApi('GET /instruments', { results: [buildInstrumentSummary({ symbol: 'COST', name: 'Costco' })] });
    const { getCurrentRoute } = await renderScreen('Search');

    await userEvent.paste(getSearchField(), 'costko');
    await userEvent.press(await screen.findByRole('button', { name: /Costco/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Research', params: { symbol: 'COST' } });
  });

  it('says what to try when nothing matches', async () => {
    stubApi('GET /instruments', { results: [] });
    await renderScreen('Search');

    await userEvent.paste(getSearchField(), 'zzz');

    expect(await screen.findByText(/no company or fund for “zzz”/)).toBeVisible();
  });
});
