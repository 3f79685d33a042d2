import type { ReactElement } from 'react';

import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="secondary" tone="loss" role="alert" aria-live="polite" className="px-1">
      {message}
    </Text>
  );
}
