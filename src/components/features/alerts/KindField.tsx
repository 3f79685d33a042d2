import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FieldGroup } from '@/components/base/FieldGroup';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { AlertIcon, type AlertKind } from './AlertIcon';
import type { AlertFormValues } from './alertFormValues';

const KINDS: AlertKind[] = ['price_below', 'price_above', 'pct_move', 'recap'];

export function KindField(): ReactElement {
  const { t } = useTranslation('alerts');
  const hasLargeText = useHasLargeText();
  const { values, errors, submitCount, setValues } = useFormikContext<AlertFormValues>();

  const selectKind = (kind: AlertKind): void => {
    // A price must not become a percentage, or the reverse. Without a kind, the threshold is a price.
    const changesUnit = (kind === 'pct_move') !== (values.kind === 'pct_move');
    void setValues({ ...values, kind, threshold: changesUnit ? '' : values.threshold });
  };

  return (
    <FieldGroup label={t('form.kindLabel')} error={submitCount > 0 ? errors.kind : undefined}>
      <View role="radiogroup" aria-label={t('form.kindLabel')} className="flex-row flex-wrap gap-2">
        {KINDS.map((kind) => (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={kind === values.kind}
            onPress={() => selectKind(kind)}
            className={twMerge(
              'grow flex-row items-center gap-2.5 rounded-card border-2 bg-card p-2',
              hasLargeText ? 'basis-full' : 'basis-[45%]',
              kind === values.kind ? 'border-accent' : 'border-card',
            )}
          >
            <AlertIcon kind={kind} />
            <Text variant="label" className="flex-1">
              {t(`form.kinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldGroup>
  );
}
