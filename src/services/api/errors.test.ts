import { replyWithError, replyWithNetworkError, replyWithTimeout, stubApi } from '@test/api';
import { createTestSession } from '@test/render';
import { createFakeServices } from '@test/services';

import { getErrorCode, getErrorMessage } from './errors';
import { listGoals } from './generated';

async function getRequestError(reply: object): Promise<unknown> {
  stubApi('GET /goals', reply);
  await createTestSession(createFakeServices());
  return listGoals().catch((error) => error);
}

it.each([
  ['throttled', replyWithError(429, 'throttled')],
  ['timeout', replyWithTimeout()],
  ['network_error', replyWithNetworkError()],
])('reads the code %s from a failed request', async (expectedCode, reply) => {
  expect(getErrorCode(await getRequestError(reply))).toBe(expectedCode);
});

it('shows a general message for a code that has no text', async () => {
  const error = await getRequestError(replyWithError(400, 'code_from_a_newer_server'));

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
