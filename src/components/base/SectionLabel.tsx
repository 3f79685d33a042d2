import type { ReactElement } from 'react';

import { twMerge } from 'tailwind-merge';

import { Text } from './Text';

export function SectionLabel({ title, className }: { title: string; className?: string }): ReactElement {
  return (
    <Text variant="overline" role="heading" className={twMerge('px-4 pb-2 pt-2', className)}>
      {title}
    </Text>
  );
}
