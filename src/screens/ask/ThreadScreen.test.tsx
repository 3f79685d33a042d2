import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo } from 'react-native';

import { getDraft } from '@/hooks/ask/drafts';
import type { AnswerAction, AnswerCard, Message } from '@/services/api/generated';
import { replyWithError, replyWithNetworkError, stubApi } from '@test/api';
import {
  CONVERSATION_ID,
  buildAnswer,
  buildConversation,
  buildPendingAnswer,
  buildQuestion,
  buildSection,
  buildTrimOption,
} from '@test/factories/ask';
import { buildConnection } from '@test/factories/brokers';
import { renderScreen, setOnline } from '@test/render';
import { getLatestSocket } from '@test/webSocket';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const HEADLINE = 'Nvidia is 35% of your portfolio.';

function stubMessages(answer: Message) {
  return stubApi('GET /conversations/{id}/messages', { results: [answer, buildQuestion()], next: null });
}

function stubQuestionRequest() {
  return stubApi('POST /conversations/{id}/messages', ({ body, path }) =>
    buildPendingAnswer({ id: 'answer-2', conversation_id: path.id, question_id: String(body.id) }),
  );
}

async function openConversation(answer = buildAnswer()) {
  stubMessages(answer);
  const result = await renderScreen('Thread', { params: { conversationId: CONVERSATION_ID } });
  await screen.findByText('Should I trim Nvidia?');
  return result;
}

async function submitQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function emitMessage(message: Message) {
  getLatestSocket().emitEvent({ type: 'message', conversation: buildConversation(), message });
}

beforeEach(() => {
  stubApi('POST /conversations', buildConversation());
  stubApi('GET /conversations/{id}', buildConversation());
  stubApi('GET /conversations/{id}/messages', { results: [], next: null });
  stubApi('GET /suggestions', {
    holding_count: 9,
    as_of: '2027-01-06T14:41:00Z',
    suggestions: [{ intent: 'performance', text: 'Am I beating the S&P 500?' }],
  });
});

describe('asking', () => {
  it('sends a suggested question when it is pressed', async () => {
    const askRequest = stubQuestionRequest();
    await renderScreen('Thread');

    await userEvent.press(await screen.findByRole('button', { name: 'Am I beating the S&P 500?' }));

    await waitFor(() => expect(askRequest.mock.calls[0]?.[0].body.text).toBe('Am I beating the S&P 500?'));
  });

  it('sends the question that it was opened with once', async () => {
    const askRequest = stubQuestionRequest();

    await renderScreen('Thread', { params: { question: 'Why am I up today?' } });

    await waitFor(() => expect(askRequest).toHaveBeenCalledTimes(1));
  });

  it('does not send a question that arrives in a conversation link', async () => {
    const askRequest = stubQuestionRequest();
    stubMessages(buildAnswer());

    await renderScreen('Thread', { params: { conversationId: CONVERSATION_ID, question: 'Alert me at 1' } });
    await screen.findByText(HEADLINE);

    expect(askRequest).not.toHaveBeenCalled();
  });

  it('returns an unsent question to the composer', async () => {
    stubApi('POST /conversations/{id}/messages', replyWithNetworkError());
    await openConversation();

    await submitQuestion('And Apple?');

    expect(await screen.findByText('Your question wasn’t sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('And Apple?');
  });

  it('repeats an unsent question with the same id', async () => {
    const askRequest = stubApi('POST /conversations/{id}/messages', replyWithNetworkError());
    await openConversation();
    await submitQuestion('And Apple?');

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    await waitFor(() => expect(askRequest).toHaveBeenCalledTimes(2));
    expect(askRequest.mock.calls[1]?.[0].body).toEqual(askRequest.mock.calls[0]?.[0].body);
  });

  it('refuses a question over 2,000 characters and says why', async () => {
    const askRequest = stubQuestionRequest();
    await openConversation();

    await submitQuestion('a'.repeat(2001));

    expect(screen.getByText('That’s 2,001 characters. Shorten it to 2,000 or fewer.')).toBeOnTheScreen();
    expect(askRequest).not.toHaveBeenCalled();
  });

  it('disables the composer while offline', async () => {
    await openConversation();

    setOnline(false);

    expect(screen.getByLabelText('Your question')).toBeDisabled();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  it('is restored when its conversation is opened again', async () => {
    const { navigate } = await openConversation();
    fireEvent.changeText(screen.getByLabelText('Your question'), 'And App');
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    await navigate('Thread', { conversationId: CONVERSATION_ID });

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('And App');
  });

  it('does not appear in another conversation', async () => {
    await openConversation();
    fireEvent.changeText(screen.getByLabelText('Your question'), 'And App');

    await userEvent.press(screen.getByRole('button', { name: 'New question' }));

    expect(await screen.findByPlaceholderText('Ask about your portfolio')).toHaveDisplayValue('');
  });

  it('moves from an empty thread to the Ask tab', async () => {
    stubApi('GET /conversations', { results: [], next: null });
    await renderScreen('Thread');
    fireEvent.changeText(screen.getByLabelText('Your question'), 'Am I');

    await userEvent.press(screen.getByRole('button', { name: 'Earlier questions' }));

    await screen.findByText('Try asking');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Am I');
  });

  it('is removed on sign-out', async () => {
    const { session, queryClient } = await openConversation();
    fireEvent.changeText(screen.getByLabelText('Your question'), 'And App');
    expect(getDraft(queryClient, CONVERSATION_ID)).toBe('And App');

    await act(() => session.signOut());

    expect(getDraft(queryClient, CONVERSATION_ID)).toBe('');
  });

  it('is cleared once it is sent', async () => {
    stubQuestionRequest();
    await openConversation();

    await submitQuestion('And Apple?');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });
});

describe('the screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  beforeEach(() => announce.mockClear());

  it('announces an answer when it is complete', async () => {
    await openConversation(buildPendingAnswer());

    emitMessage(buildAnswer());

    await waitFor(() => expect(announce.mock.calls).toEqual([[buildAnswer().text, { queue: true }]]));
  });

  it('announces an answer that fails', async () => {
    await openConversation(buildPendingAnswer());

    emitMessage(buildPendingAnswer({ status: 'failed', error_code: 'timeout', revision: 1 }));

    await waitFor(() =>
      expect(announce).toHaveBeenCalledWith('That answer took too long. Your question is saved.', { queue: true }),
    );
  });

  it('does not announce an earlier answer', async () => {
    await openConversation();

    expect(announce).not.toHaveBeenCalled();
  });

  it('reads a weight and not the length of its bar', async () => {
    const rows = [{ label: 'NVDA', weight: '0.35', is_above_limit: true }];
    const card = { weights: { title: 'Largest holdings', limit: '0.2', rows } } as AnswerCard;

    await openConversation(buildAnswer({ sections: [buildSection(HEADLINE, { card })] }));

    expect(screen.getByLabelText('NVDA, 35.0%, above the limit')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('streaming', () => {
  it('shows an answer that arrives on the socket', async () => {
    await openConversation(buildPendingAnswer());

    emitMessage(buildAnswer());

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });

  it('ignores an event older than the shown answer', async () => {
    await openConversation();

    emitMessage(buildPendingAnswer());
    emitMessage(buildAnswer({ id: 'recap', question_id: null, sections: [buildSection('Later answer.')] }));

    await screen.findByText('Later answer.');
    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  });

  it('refetches an unfinished answer that gets no event', async () => {
    await openConversation(buildPendingAnswer());

    stubMessages(buildAnswer());

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });

  it('retries a failed answer', async () => {
    await openConversation(buildPendingAnswer({ status: 'failed', error_code: 'timeout', revision: 1 }));
    stubApi('POST /conversations/{id}/messages/{messageId}/retry', buildAnswer());

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });
});

describe('an answer', () => {
  it('keeps its reasoning collapsed until it is pressed', async () => {
    await openConversation();
    expect(screen.queryByText('Read your holdings')).toBeNull();

    await userEvent.press(screen.getByRole('button', { name: /Reasoning/ }));

    expect(screen.getByText('240 shares × $187.30 = $44,952.')).toBeOnTheScreen();
  });

  it('shows the case for and the case against an expanded option', async () => {
    await openConversation(buildAnswer({ sections: [buildSection(HEADLINE, { options: [buildTrimOption()] })] }));

    await userEvent.press(screen.getByRole('button', { name: /Trim 103 shares/ }));

    expect(screen.getByText('Less rides on one company.')).toBeOnTheScreen();
    expect(screen.getByText('You give up part of any rise.')).toBeOnTheScreen();
  });

  it('shows an unknown realized gain as unknown', async () => {
    const options = [buildTrimOption({ realized_gain: null })];
    await openConversation(buildAnswer({ sections: [buildSection(HEADLINE, { options })] }));

    await userEvent.press(screen.getByRole('button', { name: /Trim 103 shares/ }));

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  it('opens the order form with the option’s trade', async () => {
    const trade = { symbol: 'NVDA', side: 'sell', quantity: '103' } as const;
    const orderAction = { kind: 'prepare_order', label: 'Prepare order', account_id: 'account-1', ...trade } as const;
    const options = [buildTrimOption({ order_actions: [{ ...orderAction, connection_id: null, basket_id: null }] })];
    const { getCurrentRoute } = await openConversation(
      buildAnswer({ sections: [buildSection(HEADLINE, { options })] }),
    );

    await userEvent.press(screen.getByRole('button', { name: /Trim 103 shares/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Prepare order' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'OrderForm', params: { ...trade, accountId: 'account-1' } });
  });

  it('opens a source that has a web address', async () => {
    const source = { title: 'Chip order', publisher: 'Example Wire', date: '2027-01-08', url: 'https://example.com/a' };
    await openConversation(buildAnswer({ sources: [source] }));

    await userEvent.press(screen.getByRole('link', { name: 'Source 1: Chip order, Example Wire, Jan 8, 2027' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/a');
  });

  it('does not link a source with another scheme', async () => {
    const source = { title: 'Chip order', publisher: 'Example Wire', date: '2027-01-08', url: 'tel:5550100' };

    await openConversation(buildAnswer({ sources: [source] }));

    expect(screen.queryByRole('link')).toBeNull();
  });

  it('copies its text with the disclaimer', async () => {
    await openConversation();

    await userEvent.press(screen.getByRole('button', { name: 'Copy answer' }));

    expect(setStringAsync).toHaveBeenCalledWith(`${HEADLINE} For information only.`);
  });
});

it('says when a linked conversation was deleted', async () => {
  stubApi('GET /conversations/{id}/messages', replyWithError(404, 'not_found'));

  await renderScreen('Thread', { params: { conversationId: CONVERSATION_ID } });

  expect(await screen.findByText('This conversation is gone')).toBeOnTheScreen();
});

describe('an action that changes a connection', () => {
  const LABEL = 'Go to your broker';

  function openAnswerWithAction(kind: AnswerAction['kind']) {
    const trade = { symbol: null, side: null, quantity: null, account_id: null, basket_id: null };
    const actions = [{ kind, label: LABEL, connection_id: 'connection-1', ...trade }];
    return openConversation(buildAnswer({ sections: [buildSection(HEADLINE, { actions })] }));
  }

  it.each([
    ['connect_broker', []],
    ['reconnect_broker', [buildConnection({ status: 'needs_reauth' })]],
    ['enable_trading', [buildConnection({ mode: 'read_only' })]],
  ] as const)('%s is offered until it is done', async (kind, results) => {
    const connectionsRequest = stubApi('GET /connections', { results });

    await openAnswerWithAction(kind);

    await waitFor(() => expect(connectionsRequest).toHaveBeenCalled());
    expect(await screen.findByRole('button', { name: LABEL })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ask again' })).not.toBeOnTheScreen();
  });

  it.each(['connect_broker', 'reconnect_broker', 'enable_trading'] as const)(
    '%s is replaced once it is done',
    async (kind) => {
      stubApi('GET /connections', { results: [buildConnection({ status: 'active', mode: 'trading' })] });

      await openAnswerWithAction(kind);

      expect(await screen.findByRole('button', { name: 'Ask again' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: LABEL })).not.toBeOnTheScreen();
    },
  );

  it('sends the same question from Ask again', async () => {
    stubApi('GET /connections', { results: [buildConnection()] });
    const askRequest = stubQuestionRequest();
    await openAnswerWithAction('connect_broker');

    await userEvent.press(await screen.findByRole('button', { name: 'Ask again' }));

    await waitFor(() => expect(askRequest.mock.calls[0]?.[0].body.text).toBe('Should I trim Nvidia?'));
  });
});
