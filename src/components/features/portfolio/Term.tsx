import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { TermLink } from '@/components/global/TermLink';
import type { portfolio } from '@/i18n/en-US/portfolio';

export type TermName = keyof typeof portfolio.terms;

export function Term({ name }: { name: TermName }): ReactElement {
  const { t } = useTranslation('portfolio');
  return <TermLink label={t(`terms.${name}.label`)} explanation={t(`terms.${name}.explanation`)} />;
}
