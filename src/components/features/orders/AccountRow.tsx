import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { OptionSheet } from '@/components/global/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { LinkedAccount } from '@/services/api/generated';

export interface AccountOption {
  account: LinkedAccount;
  /** Shown below the account's name in the sheet. */
  description: string;
}

interface AccountRowProps {
  options: AccountOption[];
  accountId: string | null;
  onChange: (accountId: string) => void;
}

export function AccountRow({ options, accountId, onChange }: AccountRowProps): ReactElement {
  const { t } = useTranslation('orders');
  const sheet = useDisclosure();
  const selectedAccount = options.find(({ account }) => account.id === accountId)?.account;
  const hasChoice = options.some(({ account }) => account.id !== accountId);

  return (
    <>
      <ListRow
        icon="bank"
        title={selectedAccount?.name ?? t('account.choose')}
        subtitle={selectedAccount?.broker_name}
        accessibilityHint={hasChoice ? t('account.changeHint') : undefined}
        hasChevron={hasChoice}
        onPress={hasChoice ? sheet.open : undefined}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('account.label')}
        options={options.map(({ account, description }) => ({ value: account.id, label: account.name, description }))}
        value={accountId ?? undefined}
        onSelect={(id) => id !== accountId && onChange(id)}
      />
    </>
  );
}
