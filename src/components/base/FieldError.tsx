import { Text } from './Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text variant="secondary" tone="loss" role="alert" aria-live="polite" className="px-1">
      {message}
    </Text>
  );
}
