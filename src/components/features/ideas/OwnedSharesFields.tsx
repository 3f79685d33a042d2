import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Chip } from '@/components/base/Chip';
import { Note } from '@/components/base/Note';
import { RowGroup } from '@/components/base/RowGroup';
import { formatNumberInput } from '@/formatting/numberInput';
import { formatShareCount, formatShares } from '@/formatting/numbers';
import type { AssignableShares, BasketDetail } from '@/services/api/generated';

import { NumberFieldRow } from './NumberFieldRow';
import { type BasketFormValues, type ItemValues, getAssignableQuantity } from './basketFormValues';

interface OwnedSharesFieldsProps {
  basket?: BasketDetail;
  assignableShares: AssignableShares[];
}

export function OwnedSharesFields({ basket, assignableShares }: OwnedSharesFieldsProps): ReactElement {
  const { t } = useTranslation('ideas');
  const { values, setFieldValue } = useFormikContext<BasketFormValues>();
  const savedItems = basket?.account?.id === values.accountId ? basket.items : [];
  // An edited field stays visible when its shares stop being assignable, so that its error can be corrected.
  const hasField = ({ symbol, shares }: ItemValues): boolean =>
    getAssignableQuantity(assignableShares, symbol) > 0 || shares !== null;

  if (!values.items.some(hasField)) return <Note>{t('shares.nothingOwned')}</Note>;

  function assignShares(getQuantity: (symbol: string) => number): void {
    const items = values.items.map((item) =>
      hasField(item) ? { ...item, shares: formatNumberInput(getQuantity(item.symbol)) } : item,
    );
    void setFieldValue('items', items);
  }

  function describeShares(symbol: string): string {
    const assignableQuantity = getAssignableQuantity(assignableShares, symbol);
    const heldQuantity = Number(assignableShares.find((entry) => entry.symbol === symbol)?.held_quantity ?? 0);
    const otherQuantity = heldQuantity - assignableQuantity;
    const details: string[] = [t('shares.available', { shares: formatShareCount(assignableQuantity) })];
    if (otherQuantity > 0) details.push(t('shares.inOtherBaskets', { shares: formatShares(otherQuantity) }));
    return details.join('\n');
  }

  return (
    <Card title={t('shares.question')} subtitle={t('shares.explanation')}>
      <View className="flex-row flex-wrap gap-x-2 gap-y-5">
        <Chip
          label={t('shares.all')}
          onPress={() => assignShares((symbol) => getAssignableQuantity(assignableShares, symbol))}
        />
        <Chip label={t('shares.none')} onPress={() => assignShares(() => 0)} />
      </View>
      <RowGroup className="mt-0">
        {values.items.map(
          (item, index) =>
            hasField(item) && (
              <NumberFieldRow
                key={item.symbol}
                symbol={item.symbol}
                title={item.name}
                subtitle={describeShares(item.symbol)}
                name={`items.${index}.shares`}
                label={t('shares.field', { symbol: item.symbol })}
                defaultText={formatNumberInput(
                  savedItems.find(({ symbol }) => symbol === item.symbol)?.assigned_quantity ?? 0,
                )}
              />
            ),
        )}
      </RowGroup>
    </Card>
  );
}
