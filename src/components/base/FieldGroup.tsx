import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** The label and error message of a field that is not a text input. */
export function FieldGroup({ label, error, children }: FieldGroupProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="secondary" className="px-1 font-medium">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}
