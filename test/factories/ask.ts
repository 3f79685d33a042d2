import type { AnswerOption, AnswerSection, Conversation, Message } from '@/services/api/generated';

export const CONVERSATION_ID = 'conversation-1';

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVERSATION_ID,
    title: 'Trimming Nvidia',
    preview: 'Nvidia is 35% of your portfolio.',
    created_at: '2027-01-06T14:41:00Z',
    last_message_at: '2027-01-06T14:41:00Z',
    ...overrides,
  };
}

export function buildSection(text: string, overrides: Partial<AnswerSection> = {}): AnswerSection {
  return { sentences: [{ text, source_numbers: [] }], card: null, options: [], actions: [], ...overrides };
}

export function buildAnswer(overrides: Partial<Message> = {}): Message {
  return {
    id: 'answer-1',
    conversation_id: CONVERSATION_ID,
    question_id: 'question-1',
    created_at: '2027-01-06T14:41:00Z',
    role: 'assistant',
    status: 'complete',
    revision: 3,
    error_code: null,
    intent: 'holding_options',
    period: null,
    symbols: ['NVDA'],
    text: 'Nvidia is 35% of your portfolio. For information only.',
    sections: [buildSection('Nvidia is 35% of your portfolio.')],
    options: [],
    steps: [{ title: 'Read your holdings', detail: '240 shares × $187.30 = $44,952.' }],
    reasoning: '',
    sources: [],
    follow_ups: ['How risky is my portfolio?'],
    disclaimer: 'For information only.',
    ...overrides,
  };
}

export function buildPendingAnswer(overrides: Partial<Message> = {}): Message {
  return buildAnswer({ status: 'pending', revision: 0, sections: [], steps: [], disclaimer: null, ...overrides });
}

export function buildQuestion(overrides: Partial<Message> = {}): Message {
  const text = 'Should I trim Nvidia?';
  return buildPendingAnswer({
    id: 'question-1',
    question_id: null,
    role: 'user',
    status: 'complete',
    text,
    ...overrides,
  });
}

export function buildTrimOption(overrides: Partial<AnswerOption> = {}): AnswerOption {
  return {
    action: 'trim',
    symbol: 'NVDA',
    title: 'Trim 103 shares',
    badge: 'To 20%',
    summary: 'Frees $19,292.',
    argument_for: 'Less rides on one company.',
    argument_against: 'You give up part of any rise.',
    tax_note: null,
    reasoning: 'For: Less rides on one company. Against: You give up part of any rise.',
    quantity: '103',
    currency: 'USD',
    cash_change: '19291.9',
    weight_after: '0.2',
    realized_gain: '9156.7',
    order_actions: [],
    ...overrides,
  };
}
