import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/base/TextLink';
import { OptionSheet } from '@/components/global/OptionSheet';
import { joinDetails } from '@/formatting/details';
import { formatCurrency } from '@/formatting/numbers';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Portfolio } from '@/services/api/generated';

const ALL_ACCOUNTS = 'all';

interface AccountSelectorProps {
  /** The portfolio of all accounts. */
  portfolio: Portfolio;
  accountId: string | undefined;
  onChange: (accountId: string | undefined) => void;
}

export function AccountSelector({ portfolio, accountId, onChange }: AccountSelectorProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const sheet = useDisclosure();
  const { accounts, currency, total_value } = portfolio;
  const name = accounts.find(({ id }) => id === accountId)?.name ?? t('summary.allAccounts');
  const options = [
    { value: ALL_ACCOUNTS, label: t('summary.allAccounts'), description: formatCurrency(total_value, currency) },
    ...accounts.map((account) => ({
      value: account.id,
      label: account.name,
      description: joinDetails(formatCurrency(account.value, currency), account.broker_name),
    })),
  ];
  return (
    <>
      <TextLink
        label={name}
        icon="chevron-down"
        accessibilityLabel={t('summary.chooseAccount', { name })}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('summary.accounts')}
        options={options}
        value={accountId ?? ALL_ACCOUNTS}
        onSelect={(value) => onChange(value === ALL_ACCOUNTS ? undefined : value)}
      />
    </>
  );
}
