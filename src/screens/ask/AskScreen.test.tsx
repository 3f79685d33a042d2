import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { replyWithNetworkError, stubApi } from '@test/api';
import { CONVERSATION_ID, buildConversation, buildPendingAnswer } from '@test/factories/ask';
import { renderScreen, setOnline } from '@test/render';

const TITLE = 'Trimming Nvidia';
const SUGGESTION = 'Am I beating the S&P 500?';

function stubConversations(results = [buildConversation({ title: TITLE })]) {
  return stubApi('GET /conversations', { results, next: null });
}

function stubQuestionRequest() {
  stubApi('POST /conversations', buildConversation());
  return stubApi('POST /conversations/{id}/messages', buildPendingAnswer());
}

async function requestDeletion() {
  fireEvent(await screen.findByText(TITLE), 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });
  await screen.findByText('Delete this conversation?');
}

async function confirmDeletion() {
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
}

beforeEach(() => {
  stubConversations();
  stubApi('GET /conversations/{id}', buildConversation());
  stubApi('GET /conversations/{id}/messages', { results: [], next: null });
  stubApi('GET /suggestions', {
    holding_count: 9,
    as_of: '2027-01-06T14:41:00Z',
    suggestions: [{ intent: 'performance', text: SUGGESTION }],
  });
});

describe('asking', () => {
  it('sends a typed question', async () => {
    const askRequest = stubQuestionRequest();
    await renderScreen('Ask');

    fireEvent.changeText(screen.getByLabelText('Your question'), 'What moved today?');
    await userEvent.press(screen.getByRole('button', { name: 'Send' }));

    await waitFor(() => expect(askRequest.mock.calls[0]?.[0].body.text).toBe('What moved today?'));
  });

  it('offers suggested questions while there is no conversation', async () => {
    stubConversations([]);
    const askRequest = stubQuestionRequest();
    await renderScreen('Ask');

    await userEvent.press(await screen.findByRole('button', { name: SUGGESTION }));

    await waitFor(() => expect(askRequest.mock.calls[0]?.[0].body.text).toBe(SUGGESTION));
  });

  it('says why the composer is disabled while offline', async () => {
    await renderScreen('Ask');
    await screen.findByText(TITLE);

    setOnline(false);

    expect(screen.getByLabelText('Your question')).toBeDisabled();
    expect(screen.getByText('Answers need a connection. You can still read earlier ones.')).toBeOnTheScreen();
  });
});

describe('conversations', () => {
  it('opens a conversation when its row is pressed', async () => {
    const { getCurrentRoute } = await renderScreen('Ask');

    await userEvent.press(await screen.findByText(TITLE));

    expect(getCurrentRoute()).toMatchObject({ name: 'Thread', params: { conversationId: CONVERSATION_ID } });
  });

  it('loads the next page at the end of the list', async () => {
    stubApi('GET /conversations', ({ query }) =>
      query.cursor
        ? { results: [buildConversation({ id: 'older', title: 'Your dividends' })], next: null }
        : { results: [buildConversation({ title: TITLE })], next: 'second-page' },
    );
    await renderScreen('Ask');

    fireEvent(await screen.findByText(TITLE), 'endReached');

    expect(await screen.findByText('Your dividends')).toBeOnTheScreen();
  });

  it('reloads the list after a failed request', async () => {
    stubApi('GET /conversations', replyWithNetworkError());
    await renderScreen('Ask');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    stubConversations();

    await userEvent.press(retryButton);

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('removes a conversation once its deletion is confirmed', async () => {
    const deleteRequest = stubApi('DELETE /conversations/{id}', undefined);
    await renderScreen('Ask');
    await requestDeletion();
    stubConversations([]);

    await confirmDeletion();

    await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());
    expect(deleteRequest.mock.calls[0]?.[0].path.id).toBe(CONVERSATION_ID);
  });

  it('keeps a conversation whose deletion fails', async () => {
    stubApi('DELETE /conversations/{id}', replyWithNetworkError());
    await renderScreen('Ask');
    await requestDeletion();

    await confirmDeletion();

    expect(await screen.findByText(/We couldn’t reach Plainstake/)).toBeOnTheScreen();
    expect(screen.getByText(TITLE, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
