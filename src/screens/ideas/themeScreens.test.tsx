import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { replyWithError, stubApi } from '@test/api';
import { buildBasketPerformance, buildThemeItem, buildThemeMatch, stubBasket } from '@test/factories/ideas';
import { renderScreen } from '@test/render';

const THEME = { id: 'chip-makers', name: 'Chip makers', description: 'They make chips.' };

beforeEach(() => {
  stubBasket();
  stubApi('GET /baskets', { results: [] });
  stubApi('GET /themes', { results: [{ ...THEME, item_count: 2, basket_return: -0.021, benchmark_return: 0.1 }] });
  stubApi('GET /themes/{id}', {
    ...THEME,
    risk: 'Demand is cyclical.',
    items: [buildThemeItem('AMD'), buildThemeItem('TSM')],
  });
  stubApi('POST /baskets/preview', buildBasketPerformance());
});

describe('Ideas', () => {
  it('prompts for a first basket', async () => {
    await renderScreen('Ideas');
    expect(await screen.findByText('No baskets yet')).toBeOnTheScreen();
  });

  it('shows a basket’s drift and its lead over the index', async () => {
    const basket = { id: 'basket-1', name: 'Mine', theme: '', item_count: 5, currency: 'USD', value: '8214.3' };
    stubApi('GET /baskets', {
      results: [{ ...basket, fx_rate_date: null, is_off_target: true, basket_return: 0.178, benchmark_return: 0.132 }],
    });
    await renderScreen('Ideas');

    expect(await screen.findByText('5 holdings · off target')).toBeOnTheScreen();
    expect(screen.getByText('4.6 pts ahead')).toBeOnTheScreen();
  });

  it('keeps the themes when the baskets fail to load', async () => {
    stubApi('GET /baskets', replyWithError(400, 'error'));
    await renderScreen('Ideas');

    expect(await screen.findByText('We couldn’t load this.')).toBeOnTheScreen();
    expect(await screen.findByText('2 holdings · −2.1% in 1Y')).toBeOnTheScreen();
  });

  it('refuses a description of more than 300 characters', async () => {
    const { getCurrentRoute } = await renderScreen('Ideas');
    await screen.findByText('No baskets yet');
    fireEvent.changeText(screen.getByLabelText('Describe your own'), 'a'.repeat(301));
    fireEvent.press(screen.getByRole('button', { name: 'Find holdings' }));

    expect(screen.getByText('That’s 301 characters. Shorten it to 300.')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Ideas');
  });
});

describe('a preset theme', () => {
  const params = { themeId: THEME.id };

  it('opens Research for a holding', async () => {
    const { getCurrentRoute } = await renderScreen('ThemePreview', { params });
    fireEvent.press(await screen.findByText('AMD makes chips.'));

    await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Research', params: { symbol: 'AMD' } }));
  });

  it('fills the editor with its weights', async () => {
    await renderScreen('ThemePreview', { params });
    fireEvent.press(await screen.findByRole('button', { name: 'Make this a basket' }));

    expect(await screen.findByLabelText('Weight of TSM')).toHaveDisplayValue('50');
  });
});

describe('a described theme', () => {
  const params = { text: 'chips' };

  it('names what was left out', async () => {
    stubApi('POST /themes/match', buildThemeMatch({ exclusions: ['Tesla', 'oil'] }));
    await renderScreen('ThemeMatch', { params });

    expect(await screen.findByText('Left out: Tesla, oil')).toBeOnTheScreen();
  });

  it('says that a pick may only mention the words', async () => {
    stubApi('POST /themes/match', buildThemeMatch());
    await renderScreen('ThemeMatch', { params });

    expect(await screen.findByText(/Some may only mention your words/)).toBeOnTheScreen();
  });

  it('names a corrected word', async () => {
    stubApi(
      'POST /themes/match',
      buildThemeMatch({ corrections: [{ typed_word: 'robtos', corrected_word: 'robots' }] }),
    );
    await renderScreen('ThemeMatch', { params });

    expect(await screen.findByText('Read “robtos” as “robots”.')).toBeOnTheScreen();
  });

  it('says that a partial match is weak, and which words matched', async () => {
    const partialMatch = { topic: 'luxury brands', matched_words: ['brands'] };
    stubApi('POST /themes/match', buildThemeMatch({ partial_matches: [partialMatch] }));
    await renderScreen('ThemeMatch', { params });

    expect(await screen.findByText('Only a weak match')).toBeOnTheScreen();
    expect(screen.getByText('Nothing matched all of “luxury brands”, so we matched only “brands”.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start from these anyway' })).toBeOnTheScreen();
  });

  it('offers no ready basket when too little matches', async () => {
    stubApi('POST /themes/match', buildThemeMatch({ has_enough_matches: false, items: [] }));
    await renderScreen('ThemeMatch', { params });

    expect(await screen.findByText('Not enough matches')).toBeOnTheScreen();
    expect(screen.queryByText('Make this a basket')).toBeNull();
  });
});
