import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/global/Screen';

export function SettingsScreen() {
  const { t } = useTranslation();
  return <Screen variant="tab" title={t('tabs.Settings')} />;
}
