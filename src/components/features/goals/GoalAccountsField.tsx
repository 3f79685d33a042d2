import type { ReactElement } from 'react';

import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { AccountTile } from '@/components/features/brokers/AccountList';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { GoalProgress, LinkedAccount } from '@/services/api/generated';

interface GoalAccountsFieldProps {
  accounts: LinkedAccount[];
  otherGoals: GoalProgress[];
}

export function GoalAccountsField({ accounts, otherGoals }: GoalAccountsFieldProps): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useAppNavigation();
  const [{ value: selectedIds }, , { setValue }] = useField<string[]>('accountIds');

  function describeAccount({ id, broker_name: broker }: LinkedAccount): string {
    const sharingGoals = otherGoals.filter((goal) => goal.accounts.some((account) => account.id === id));
    const [firstGoal] = sharingGoals;
    if (!firstGoal) return broker;
    return t('editor.countedBy', { broker, count: sharingGoals.length, name: firstGoal.name });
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
      {accounts.map((account) => {
        const isSelected = selectedIds.includes(account.id);
        return (
          <ListRow
            key={account.id}
            role="checkbox"
            aria-checked={isSelected}
            leading={<AccountTile account={account} />}
            title={account.name}
            subtitle={describeAccount(account)}
            trailing={
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isSelected ? 'accent' : 'secondary'}
              />
            }
            onPress={() =>
              setValue(isSelected ? selectedIds.filter((id) => id !== account.id) : [...selectedIds, account.id])
            }
          />
        );
      })}
    </Section>
  );
}
