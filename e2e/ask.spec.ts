import { askQuestion } from './askSteps';
import { expect, test } from './fixtures';

test('streams an answer about performance from the linked holdings', async ({ app, page }) => {
  const api = await app.signIn();
  const performance = await (await api.get('/portfolio/performance?period=1Y')).json();
  await page.getByRole('tab', { name: 'Ask' }).click();

  await askQuestion(page, 'Am I beating the S&P 500?');

  const percentage = `${Math.abs(performance.portfolio_return * 100).toFixed(1)}%`;
  await expect(page.getByText(new RegExp(`${percentage}.*S&P 500`)).last()).toBeVisible();
});

test('answers whether to trim with options, reasoning and sourced analyst figures @acceptance', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openScreen('Thread');

  await askQuestion(page, 'Should I trim my largest position?');
  await page.getByRole('button', { name: /Reasoning/ }).click();

  await expect(page.getByRole('button', { name: /^\W*(Keep|Trim|Exit)/ })).toHaveCount(3);
  await expect(page.getByText(/shares × \$/).first()).toBeVisible();
  await expect(page.getByText(/price target, .*is \$/).first()).toBeVisible();
  await expect(page.getByLabel(/^Source \d: .*targets, .+, \w+ \d+, \d{4}$/)).toBeVisible();
});

test('explains the previous answer step by step', async ({ app, page }) => {
  await app.signIn();
  await app.openScreen('Thread');
  await askQuestion(page, 'How much cash do I have?');

  await askQuestion(page, 'How did you get that?');

  await expect(page.getByText('1. Read your holdings')).toBeVisible();
});

test('scrolls to a new question from an answer whose reasoning is open', async ({ app, page }) => {
  await app.signIn();
  await app.openScreen('Thread');
  await askQuestion(page, 'Should I trim my largest position?');
  await askQuestion(page, 'What moved today?');
  await page
    .getByRole('button', { name: /Reasoning/ })
    .last()
    .click();

  await askQuestion(page, 'What changed this week?');

  await expect(page.getByRole('heading', { name: 'You asked: What changed this week?' })).toBeInViewport();
});

test('finishes an answer without the socket', async ({ app, page }) => {
  await page.routeWebSocket('**/socket', (socket) => socket.close());
  await app.signIn();
  await app.openScreen('Thread');

  await askQuestion(page, 'How much cash do I have?');

  await expect(page.getByText(/\$[\d,.]+ in cash/).last()).toBeVisible();
});

test('keeps the question and answers it on retry after a timeout', async ({ app, page, server }) => {
  await app.signIn();
  await server.request.patch('/dev/failures', { data: { assistant_timeout: true } });
  await app.openScreen('Thread', { question: 'How much cash do I have?' });
  await expect(page.getByText('That answer took too long')).toBeVisible();

  await server.request.patch('/dev/failures', { data: { assistant_timeout: false } });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(/\$[\d,.]+ in cash/).last()).toBeVisible();
});

test('deletes a conversation from the list', async ({ app, page }) => {
  await app.signIn();
  await page.getByRole('tab', { name: 'Ask' }).click();
  await askQuestion(page, 'How much cash do I have?');
  await page.getByRole('button', { name: 'Back' }).click();

  await app.swipeLeft(page.getByRole('button', { name: /in cash/ }));
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Delete this conversation?')).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).last().click();

  await expect(page.getByText('Try asking')).toBeVisible();
});
