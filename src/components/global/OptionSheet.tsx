import type { ReactElement } from 'react';

import type { IconName } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';

import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  /** The selected option of a picker. An action menu leaves it undefined. */
  value?: Value;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({ options, value, onSelect, ...sheetProps }: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Section>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            titleLines={2}
            subtitle={option.description}
            icon={option.icon}
            isDestructive={option.isDestructive}
            isSelected={value === undefined ? undefined : option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
