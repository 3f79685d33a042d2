import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/base/Chip';

import type { DisplayStatus } from './orderText';
import { STATUS_STYLES } from './statusStyles';

export function StatusChip({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation('orders');
  return <Chip label={t(`statuses.${status}`)} tone={STATUS_STYLES[status].tone} />;
}
