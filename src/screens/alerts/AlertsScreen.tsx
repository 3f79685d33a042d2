import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/global/Screen';

export function AlertsScreen() {
  const { t } = useTranslation();
  return <Screen variant="tab" title={t('tabs.Alerts')} />;
}
