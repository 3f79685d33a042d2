import { screen } from '@testing-library/react-native';

import { ContributionBars } from '@/components/charts/ContributionBars';
import { ReasoningAndSources } from '@/components/features/ask/ReasoningAndSources';
import type { AnswerCard } from '@/services/api/generated';
import { stubApi } from '@test/api';
import { CONVERSATION_ID, buildAnswer, buildConversation, buildQuestion, buildSection } from '@test/factories/ask';
import { renderScreen } from '@test/render';
import { getLatestSocket } from '@test/webSocket';

// These two count the renders of an answer and of its card.
jest.mock('@/components/features/ask/ReasoningAndSources', () => ({ ReasoningAndSources: jest.fn(() => null) }));
jest.mock('@/components/charts/ContributionBars', () => ({ ContributionBars: jest.fn(() => null) }));

function buildStreamingAnswer(sentences: string[]) {
  const card = { contributions: { currency: 'USD', rows: [{ label: 'NVDA', amount: '120' }] } } as AnswerCard;
  return buildAnswer({
    id: 'answer-2',
    question_id: 'question-2',
    status: 'streaming',
    revision: sentences.length,
    sections: sentences.map((text, index) => buildSection(text, { card: index === 0 ? card : null })),
  });
}

async function streamSecondSentence() {
  const messages = [
    buildStreamingAnswer(['First.']),
    buildQuestion({ id: 'question-2' }),
    buildAnswer(),
    buildQuestion(),
  ];
  stubApi('GET /conversations/{id}', buildConversation());
  stubApi('GET /conversations/{id}/messages', { results: messages, next: null });
  await renderScreen('Thread', { params: { conversationId: CONVERSATION_ID } });
  await screen.findByText('First.');
  jest.clearAllMocks();

  const message = buildStreamingAnswer(['First.', 'Second.']);
  getLatestSocket().emitEvent({ type: 'message', conversation: buildConversation(), message });
  await screen.findByText('Second.');
}

it('renders only the answer that is streaming', async () => {
  await streamSecondSentence();

  const renderedIds = jest.mocked(ReasoningAndSources).mock.calls.map(([{ answer }]) => answer.id);
  expect(new Set(renderedIds)).toEqual(new Set(['answer-2']));
});

it('does not render a card again when a later sentence arrives', async () => {
  await streamSecondSentence();

  expect(ContributionBars).not.toHaveBeenCalled();
});
