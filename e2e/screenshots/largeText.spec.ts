import { allowNotifications, submitAlertText } from '../alertSteps';
import { askQuestion } from '../askSteps';
import { buildItem, createBasket } from '../basketSteps';
import { test as baseTest, expect } from '../fixtures';
import { createDraft, getFirstAccount } from '../orderSteps';

const SCROLL_DISTANCE_PX = 620;

const test = baseTest.extend<{ capturePages: (name: string, pageCount?: number) => Promise<void> }>({
  capturePages: async ({ app, page, capture }, use) => {
    await use(async (name, pageCount = 1) => {
      await expect(page.getByLabel('Loading')).toHaveCount(0);
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
        if (pageNumber > 1) await app.scrollBy(SCROLL_DISTANCE_PX);
        await capture(`${name}-${pageNumber}`);
      }
    });
  },
});

test.beforeEach(({ page }) => page.addInitScript(() => localStorage.setItem('fontScale', '2')));

test('sign-in', async ({ app, capturePages }) => {
  await app.open();
  await capturePages('welcome', 2);
  await app.requestCode();
  await capturePages('code');
  await app.enterCode();
  await capturePages('disclaimer');
  await app.tap('I understand and accept');
  await capturePages('connect-broker', 2);
});

test('portfolio', async ({ app, capturePages }) => {
  await app.signIn();
  await capturePages('portfolio', 5);
  await app.openScreen('HoldingDetail', { symbol: 'NVDA' });
  await capturePages('holding', 4);
  await app.openScreen('ConcentrationDetail');
  await capturePages('concentration', 5);
  await app.openScreen('PerformanceDetail');
  await capturePages('performance', 3);
  await app.openScreen('MoversDetail');
  await capturePages('movers', 2);
  await app.openScreen('WeekDetail');
  await capturePages('week');
});

test('research', async ({ app, capturePages }) => {
  await app.signIn();
  await app.openScreen('Research', { symbol: 'COST' });
  await capturePages('research', 3);
});

test('ask', async ({ app, page, capturePages }) => {
  await app.signIn();
  await app.openScreen('Ask');
  await capturePages('ask');
  await askQuestion(page, 'Should I trim my largest position?');
  await capturePages('answer', 3);
});

test('ideas', async ({ app, capturePages }) => {
  const api = await app.signIn({ mode: 'trading' });
  const items = [buildItem('NVDA', 0.4, 8), buildItem('AAPL', 0.3, 4), buildItem('AMD', 0.3)];
  const { id: basketId } = await createBasket(api, items);
  await app.openScreen('Ideas');
  await capturePages('ideas', 2);
  await app.openScreen('BasketDetail', { basketId });
  await capturePages('basket', 2);
  await app.openScreen('Rebalance', { basketId });
  await capturePages('rebalance', 2);
});

test('orders', async ({ app, capturePages }) => {
  const api = await app.signIn({ mode: 'trading' });
  await app.openScreen('OrderForm', { symbol: 'NVDA', side: 'sell', quantity: '12' });
  await capturePages('order-form', 2);
  await app.openScreen('OrderReview', { batchId: (await createDraft(api)).batch_id });
  await capturePages('order-review', 2);
});

test('alerts', async ({ app, page, capturePages }) => {
  await app.signIn();
  await app.openScreen('Alerts');
  await submitAlertText(page, 'Tell me if Apple drops below 150');
  await allowNotifications(page);
  await capturePages('alerts');
  await app.openScreen('AlertForm', { symbol: 'NVDA' });
  await capturePages('alert-form');
});

test('settings and goals', async ({ app, capturePages }) => {
  const api = await app.signIn();
  const account_ids = [(await getFirstAccount(api)).id];
  const target_date = `${new Date().getFullYear() + 2}-06-15`;
  await api.post('/goals', { data: { name: 'House deposit', target_amount: '150000', target_date, account_ids } });
  await app.openScreen('Settings');
  await capturePages('settings', 2);
  await app.openScreen('Goals');
  await capturePages('goals');
});
