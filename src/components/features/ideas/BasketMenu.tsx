import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { MutationSheet } from '@/components/global/MutationSheet';
import { OptionSheet, type SheetOption } from '@/components/global/OptionSheet';
import { useDeleteBasketMutation } from '@/hooks/ideas/baskets';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { BasketDetail } from '@/services/api/generated';

type MenuAction = 'Invest' | 'BasketShares' | 'BasketEditor' | 'delete';

export function BasketMenu({
  basket,
  ...sheetProps
}: {
  basket: BasketDetail;
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['ideas', 'common']);
  const navigation = useAppNavigation();
  const confirmation = useDisclosure();
  const deletion = useDeleteBasketMutation(basket.id);

  const accountOptions: SheetOption<MenuAction>[] = [
    { value: 'Invest', label: t('basket.invest'), icon: 'cash-plus' },
    { value: 'BasketShares', label: t('basket.unassignedTitle'), icon: 'playlist-check' },
  ];
  const options: SheetOption<MenuAction>[] = [
    ...(basket.account ? accountOptions : []),
    { value: 'BasketEditor', label: t('basket.edit'), icon: 'pencil' },
    { value: 'delete', label: t('basket.deletion.action'), icon: 'delete', isDestructive: true },
  ];
  const consequences: string[] = [t('basket.deletion.message', { name: basket.name })];
  if (basket.plan) consequences.push(t('basket.deletion.planMessage'));

  return (
    <>
      <OptionSheet
        {...sheetProps}
        title={basket.name}
        options={options}
        onSelect={(action) =>
          action === 'delete' ? confirmation.open() : navigation.navigate(action, { basketId: basket.id })
        }
      />
      <MutationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('basket.deletion.title')}
        message={consequences.join(' ')}
        confirmLabel={t('common:actions.delete')}
        mutation={deletion}
        onSuccess={navigation.goBack}
      />
    </>
  );
}
