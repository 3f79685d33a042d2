import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/global/Screen';

export function PortfolioScreen() {
  const { t } = useTranslation();
  return <Screen variant="tab" title={t('tabs.Portfolio')} />;
}
