import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { joinDetails } from '@/formatting/details';
import { formatCurrency } from '@/formatting/numbers';
import type { LinkedAccount } from '@/services/api/generated';

export function AccountTile({ account }: { account: LinkedAccount }): ReactElement {
  return account.is_taxable ? <IconTile icon="wallet" /> : <IconTile icon="piggy-bank" tint="teal" />;
}

export function AccountList({ accounts }: { accounts: LinkedAccount[] }): ReactElement {
  const { t } = useTranslation('brokers');
  if (accounts.length === 0) return <Note>{t('linked.noAccounts')}</Note>;

  function describeAccount({ name, type, cash_balance, currency }: LinkedAccount): string {
    const cashText = t('linked.cash', { amount: formatCurrency(cash_balance, currency) });
    return joinDetails(type !== name && type, cashText);
  }

  return (
    <Section title={t('linked.accountCount', { count: accounts.length })}>
      {accounts.map((account) => (
        <ListRow
          key={account.id}
          className="py-3"
          leading={<AccountTile account={account} />}
          title={account.name}
          titleLines={2}
          subtitle={describeAccount(account)}
        />
      ))}
    </Section>
  );
}
