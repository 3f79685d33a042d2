import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/base/Chip';
import type { LinkedConnection } from '@/services/api/generated';

export type ConnectionMode = LinkedConnection['mode'];

export function ModeChip({ mode }: { mode: ConnectionMode }): ReactElement {
  const { t } = useTranslation('brokers');
  return <Chip label={t(`modes.${mode}`)} tone={mode === 'trading' ? 'accent' : 'neutral'} />;
}
