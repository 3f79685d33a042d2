import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/base/IconButton';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { useToast } from '@/components/global/Toast';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { NumberFieldRow } from './NumberFieldRow';
import { type BasketFormValues, type DraftItem, type ItemValues, toItemValues } from './basketFormValues';
import { formatBasketWeight } from './basketText';
import { MAX_ITEM_COUNT, MAX_WEIGHT, MIN_ITEM_COUNT, MIN_WEIGHT, preserveEqualWeights } from './weights';

/** Inserts `item` unless the list is full or already has its symbol. */
function insertItem(values: BasketFormValues, item: ItemValues, index: number): BasketFormValues {
  const { items } = values;
  if (items.length >= MAX_ITEM_COUNT || items.some(({ symbol }) => symbol === item.symbol)) return values;
  return { ...values, items: preserveEqualWeights(items, [...items.slice(0, index), item, ...items.slice(index)]) };
}

export function ItemFields({ addedItem }: { addedItem?: DraftItem }): ReactElement {
  const { t } = useTranslation(['ideas', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { values, setValues } = useFormikContext<BasketFormValues>();
  const { items } = values;
  const isFull = items.length >= MAX_ITEM_COUNT;

  const addItem = useEffectEvent((item: DraftItem) => {
    if (items.some(({ symbol }) => symbol === item.symbol)) {
      showToast({ message: t('editor.errors.duplicateSymbol', { symbol: item.symbol }) });
    } else {
      void setValues(insertItem(values, toItemValues(item), items.length));
    }
  });
  useEffect(() => {
    if (addedItem) addItem(addedItem);
  }, [addedItem]);

  function removeItem(item: ItemValues, index: number): void {
    const remainingItems = items.filter(({ symbol }) => symbol !== item.symbol);
    void setValues({ ...values, items: preserveEqualWeights(items, remainingItems) });
    const restoreItem = (): void => void setValues((currentValues) => insertItem(currentValues, item, index));
    showToast({
      message: t('editor.removed', { symbol: item.symbol }),
      action: { label: t('common:actions.undo'), onPress: restoreItem },
    });
  }

  const limits = t('editor.limits', {
    minCount: MIN_ITEM_COUNT,
    maxCount: MAX_ITEM_COUNT,
    minWeight: formatBasketWeight(MIN_WEIGHT),
    maxWeight: formatBasketWeight(MAX_WEIGHT),
  });

  return (
    <Section
      title={t('editor.holdings', { count: items.length, limit: MAX_ITEM_COUNT })}
      footer={isFull ? t('editor.errors.tooManyItems', { limit: MAX_ITEM_COUNT }) : limits}
    >
      {items.map((item, index) => (
        <NumberFieldRow
          key={item.symbol}
          symbol={item.symbol}
          title={item.name}
          name={`items.${index}.weight`}
          label={t('editor.weight', { symbol: item.symbol })}
          suffix="%"
          accessory={
            <IconButton
              icon="minus"
              variant="muted"
              label={t('editor.remove', { symbol: item.symbol })}
              className="-mr-2 ml-0.5"
              onPress={() => removeItem(item, index)}
            />
          }
        />
      ))}
      <ListRow
        leading={<IconTile icon="plus" />}
        title={t('editor.add')}
        disabled={isFull}
        onPress={() => navigation.navigate('BasketItemSearch')}
      />
    </Section>
  );
}
