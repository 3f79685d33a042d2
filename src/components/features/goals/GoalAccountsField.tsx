import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { SwitchRow } from '@/components/base/SwitchRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { GoalProgress, LinkedAccount } from '@/services/api/generated';

interface GoalAccountsFieldProps {
  accounts: LinkedAccount[];
  otherGoals: GoalProgress[];
}

export function GoalAccountsField({ accounts, otherGoals }: GoalAccountsFieldProps) {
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
      {accounts.map((account) => (
        <SwitchRow
          key={account.id}
          title={account.name}
          subtitle={describeAccount(account)}
          value={selectedIds.includes(account.id)}
          onValueChange={(isSelected) =>
            setValue(isSelected ? [...selectedIds, account.id] : selectedIds.filter((id) => id !== account.id))
          }
        />
      ))}
    </Section>
  );
}
