import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { Sheet, type SheetProps } from '@/components/global/Sheet';

import type { ConnectionMode } from './ModeChip';

const MODE_OPTIONS = [
  { mode: 'read_only', icon: 'eye', tint: 'teal' },
  { mode: 'trading', icon: 'swap-horizontal-bold', tint: 'indigo' },
] as const;

interface AccessOptionsProps {
  onContinue: (mode: ConnectionMode) => void;
}

// Mounted with the sheet, so that the selection is read-only each time it opens.
function AccessOptions({ onContinue }: AccessOptionsProps): ReactElement {
  const { t } = useTranslation('brokers');
  const [selectedMode, setSelectedMode] = useState<ConnectionMode>('read_only');

  return (
    <>
      <Section footer={t('access.note')}>
        {MODE_OPTIONS.map(({ mode, icon, tint }) => (
          <ListRow
            key={mode}
            className="py-3"
            leading={<IconTile icon={icon} tint={tint} />}
            title={t(`modes.${mode}`)}
            subtitle={t(`access.${mode}`)}
            isSelected={mode === selectedMode}
            onPress={() => setSelectedMode(mode)}
          />
        ))}
      </Section>
      <Button className="mt-2" label={t('access.continue')} onPress={() => onContinue(selectedMode)} />
    </>
  );
}

/** Asks how much access to request from a broker that supports trading. */
export function AccessSheet({ onContinue, ...sheetProps }: SheetProps & AccessOptionsProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <AccessOptions onContinue={onContinue} />
    </Sheet>
  );
}
