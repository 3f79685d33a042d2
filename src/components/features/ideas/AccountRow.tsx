import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { OptionSheet } from '@/components/global/OptionSheet';
import { formatCurrency } from '@/formatting/numbers';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { LinkedAccount } from '@/services/api/generated';

interface AccountRowProps {
  accounts: LinkedAccount[];
  accountId: string | null;
  onChange: (accountId: string) => void;
}

export function AccountRow({ accounts, accountId, onChange }: AccountRowProps): ReactElement {
  const { t } = useTranslation('ideas');
  const sheet = useDisclosure();
  const selectedAccount = accounts.find(({ id }) => id === accountId);
  const hasChoice = accounts.some(({ id }) => id !== accountId);
  const describeAccount = ({ mode, broker_name: broker, cash_balance, currency }: LinkedAccount) =>
    mode === 'trading'
      ? t('account.option', { broker, cash: formatCurrency(cash_balance, currency) })
      : t('account.readOnlyOption', { broker });

  return (
    <>
      <ListRow
        icon="bank"
        title={selectedAccount?.name ?? t('account.choose')}
        subtitle={selectedAccount?.broker_name}
        accessibilityHint={t('account.label')}
        hasChevron={hasChoice}
        onPress={hasChoice ? sheet.open : undefined}
      />
      <OptionSheet<string | null>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('account.label')}
        options={accounts.map((account) => ({
          value: account.id,
          label: account.name,
          description: describeAccount(account),
        }))}
        value={accountId}
        onSelect={(id) => id !== null && id !== accountId && onChange(id)}
      />
    </>
  );
}
