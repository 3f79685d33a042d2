import { askQuestion } from '../askSteps';
import { expect, test } from '../fixtures';

const QUESTIONS = {
  performance: 'Am I beating the S&P 500?',
  concentration: 'Do I own too much Nvidia?',
  week: 'What changed this week?',
  analysts: 'What do analysts expect for Apple?',
  dividends: 'How much did I get in dividends this year?',
  definition: 'What is beta?',
  alert: 'Let me know if ABC drops below 150',
  holdings: 'What do I own?',
  'two-questions': 'how much cash do i have and when does apple report',
  clarification: 'How is Zorbex doing?',
  unsupported: 'What is the weather in Paris?',
};

test('options and reasoning', async ({ app, page, capture }) => {
  await app.signIn({ mode: 'trading' });
  await app.openScreen('Thread');
  await expect(page.getByText(/Answers use your/)).toBeVisible();
  await capture('thread-empty');

  await askQuestion(page, 'Should I trim my largest position?');
  await capture('options');
  await page.getByRole('button', { name: /Trim \d+/ }).click();
  await app.scrollBy(220);
  await capture('option-expanded');

  await askQuestion(page, 'why am I up today?');
  await capture('follow-up');
  await page
    .getByRole('button', { name: /Reasoning/ })
    .last()
    .click();
  await capture('reasoning');

  await askQuestion(page, 'How did you get that?');
  await capture('explanation');
});

test('answers and the conversation list', async ({ app, page, capture }) => {
  await app.signIn();
  await app.openScreen('Ask');
  await expect(page.getByText('Try asking')).toBeVisible();
  await capture('list-empty');

  for (const [name, question] of Object.entries(QUESTIONS)) {
    await askQuestion(page, question);
    if (name === 'alert') await page.getByRole('button', { name: 'Allow', exact: true }).click();
    await capture(`answer-${name}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await capture('list');

  await app.goOffline();
  await capture('list-offline');
});

test('narrow screen', async ({ app, page, capture }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signIn();
  await app.openScreen('Thread');
  await capture('narrow-empty');
  await askQuestion(page, 'Should I trim my largest position?');
  await app.scrollBy(260);
  await capture('narrow-options');
});

test('no connection', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Thread');
  await capture('thread-no-connection');
  await askQuestion(page, 'How is my portfolio doing?');
  await capture('answer-no-connection');
});

test('failures', async ({ app, page, server, capture }) => {
  await app.signIn();
  await server.request.patch('/dev/failures', { data: { assistant_timeout: true } });
  await app.openScreen('Thread', { question: 'What changed this week?' });
  await expect(page.getByText('That answer took too long')).toBeVisible();
  await capture('answer-failed');

  await app.stubError('/conversations/*/messages');
  await page.getByLabel('Your question').fill('How risky is my portfolio?');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Your question wasn’t sent')).toBeVisible();
  await capture('question-not-sent');
});

test('loading and error', async ({ app, page, capture }) => {
  await app.signIn();
  await app.stubError('/conversations');
  await app.openScreen('Ask');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('list-error');

  await app.stubPending('/conversations/**');
  await app.openScreen('Thread', { conversationId: crypto.randomUUID() });
  await capture('thread-loading');
});
