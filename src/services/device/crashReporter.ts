import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './types';

/**
 * An error message can quote a symbol, an amount or an address, and Bugsnag attaches a thrown object's properties as
 * metadata. Both are removed. The error class and the stack trace identify the fault.
 */
function scrubEvent(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
  for (const section of Object.keys(event.toJSON().metaData)) event.clearMetadata(section);
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => {} };

  // The request and log breadcrumb types are left out, because they hold URLs and console output.
  const client = Bugsnag.createClient({ apiKey, enabledBreadcrumbTypes: ['state'], onError: scrubEvent });
  return { reportError: (error) => client.notify(error) };
}
