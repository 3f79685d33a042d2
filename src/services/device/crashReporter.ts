import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './types';

const EVERY_KEY = /./;

/** A message can quote a symbol, an amount or an address. The error class and the stack trace identify the fault. */
function removeErrorMessages(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => {} };

  const client = Bugsnag.createClient({
    apiKey,
    // The other breadcrumb types hold request URLs, console output and error messages.
    enabledBreadcrumbTypes: ['state'],
    // Bugsnag attaches a thrown value that is not an Error as metadata.
    redactedKeys: [EVERY_KEY],
    onError: removeErrorMessages,
  });
  return { reportError: (error) => client.notify(error) };
}
