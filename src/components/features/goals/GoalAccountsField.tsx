import type { ReactElement } from 'react';

import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { AccountTile } from '@/components/features/brokers/AccountList';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { GoalProgress, LinkedAccount } from '@/services/api/generated';

interface AccountCheckboxProps {
  account: LinkedAccount;
  otherGoals: GoalProgress[];
  isSelected: boolean;
  onPress: () => void;
}

function AccountCheckbox({ account, otherGoals, isSelected, onPress }: AccountCheckboxProps): ReactElement {
  const { t } = useTranslation('goals');
  const overlappingGoals = otherGoals.filter((goal) => goal.accounts.some(({ id }) => id === account.id));

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<AccountTile account={account} />}
      title={account.name}
      titleLines={2}
      subtitle={account.broker_name}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'accent' : 'secondary'}
        />
      }
      onPress={onPress}
    >
      {overlappingGoals[0] && (
        <Text variant="secondary">
          {t('editor.countedBy', { count: overlappingGoals.length, name: overlappingGoals[0].name })}
        </Text>
      )}
    </ListRow>
  );
}

interface GoalAccountsFieldProps {
  accounts: LinkedAccount[];
  otherGoals: GoalProgress[];
}

export function GoalAccountsField({ accounts, otherGoals }: GoalAccountsFieldProps): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useAppNavigation();
  const [{ value: selectedIds }, , { setValue }] = useField<string[]>('accountIds');

  function toggleAccount(accountId: string): void {
    const otherIds = selectedIds.filter((id) => id !== accountId);
    void setValue(selectedIds.includes(accountId) ? otherIds : [...otherIds, accountId]);
  }

  if (accounts.length === 0) {
    return (
      <Section title={t('editor.accounts')} footer={t('editor.noAccounts')}>
        <ListRow
          icon="plus"
          title={t('editor.connectBroker')}
          hasChevron
          onPress={() => navigation.navigate('ConnectBroker')}
        />
      </Section>
    );
  }

  return (
    <Section title={t('editor.accounts')} footer={t('editor.accountsNote')}>
      {accounts.map((account) => (
        <AccountCheckbox
          key={account.id}
          account={account}
          otherGoals={otherGoals}
          isSelected={selectedIds.includes(account.id)}
          onPress={() => toggleAccount(account.id)}
        />
      ))}
    </Section>
  );
}
