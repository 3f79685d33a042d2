import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footer?: string;
  className?: string;
  children: ReactNode;
}

/** A grouped list: a label, rows on a card, and an optional note below. */
export function Section({ title, footer, className, children }: SectionProps): ReactElement {
  return (
    <View className={className}>
      {title ? <SectionLabel title={title} /> : null}
      <RowGroup className="my-0 overflow-hidden rounded-card bg-card px-4">{children}</RowGroup>
      {footer ? (
        <Text variant="caption" className="px-4 pt-2">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
