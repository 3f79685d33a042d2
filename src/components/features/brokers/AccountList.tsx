import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { formatCurrency } from '@/formatting/numbers';
import type { LinkedAccount } from '@/services/api/generated';

export function AccountList({ accounts }: { accounts: LinkedAccount[] }) {
  const { t } = useTranslation('brokers');
  if (accounts.length === 0) return <Note>{t('linked.noAccounts')}</Note>;

  return (
    <Section title={t('linked.accountCount', { count: accounts.length })}>
      {accounts.map(({ id, name, type, is_taxable, cash_balance, currency }) => (
        <ListRow
          key={id}
          className="py-3"
          leading={<IconTile icon={is_taxable ? 'wallet' : 'piggy-bank'} tint={is_taxable ? 'indigo' : 'teal'} />}
          title={name}
          titleLines={2}
          subtitle={t('linked.accountSummary', { type, amount: formatCurrency(cash_balance, currency) })}
        />
      ))}
    </Section>
  );
}
