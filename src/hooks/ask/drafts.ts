import { useCallback, useSyncExternalStore } from 'react';

import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';

/** The draft of a question whose conversation is not stored yet. The Ask tab and an empty thread share it. */
export const NEW_CONVERSATION_DRAFT_ID = 'new';

// Drafts live in the query cache, which outlasts a screen, is saved on the device and is cleared on sign-out.
function getDraftKey(draftId: string): QueryKey {
  return ['questionDraft', draftId];
}

export function getDraft(queryClient: QueryClient, draftId: string): string {
  return queryClient.getQueryData<string>(getDraftKey(draftId)) ?? '';
}

export function storeDraft(queryClient: QueryClient, draftId: string, text: string): void {
  queryClient.setQueryData(getDraftKey(draftId), text);
}

/** Not useQuery: it notifies asynchronously, which moves the cursor of a controlled input. */
export function useDraft(draftId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) => queryClient.getQueryCache().subscribe(onChange),
    [queryClient],
  );
  const draft = useSyncExternalStore(subscribe, () => getDraft(queryClient, draftId));
  return [draft, (text) => storeDraft(queryClient, draftId, text)];
}
