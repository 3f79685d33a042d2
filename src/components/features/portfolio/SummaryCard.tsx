import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/base/Card';
import { Touchable } from '@/components/base/Touchable';

interface SummaryCardProps {
  title: string;
  accessory: ReactNode;
  onPress: () => void;
  className?: string;
  children: ReactNode;
}

/** A card whose header and body both open its detail screen. To a screen reader, only the header is a button. */
export function SummaryCard({ children, ...cardProps }: SummaryCardProps): ReactElement {
  return (
    <Card {...cardProps}>
      <Touchable accessible={false} focusable={false} role="none" onPress={cardProps.onPress} className="gap-3">
        {children}
      </Touchable>
    </Card>
  );
}
