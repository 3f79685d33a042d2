import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { FormField } from '@/components/base/FormField';
import { formatNumberInput } from '@/formatting/numberInput';
import { formatPercent } from '@/formatting/numbers';

import type { AlertKind } from './AlertIcon';
import type { AlertFormValues } from './alertFormValues';

const PRESET_PERCENTAGES = [2, 5, 10, 20];
const PRESET_SIGNIFICANT_DIGITS = 3;

interface ThresholdFieldProps {
  currency?: string;
  currentPrice?: string;
}

function listPresets(kind: AlertKind | null, currentPrice?: string): { label: string; threshold: number }[] {
  if (kind === 'pct_move') {
    return PRESET_PERCENTAGES.map((percentage) => ({
      label: formatPercent(percentage / 100, { digits: 0 }),
      threshold: percentage,
    }));
  }
  if (kind === null || currentPrice === undefined) return [];
  return PRESET_PERCENTAGES.map((percentage) => {
    const change = (kind === 'price_below' ? -percentage : percentage) / 100;
    return {
      label: formatPercent(change, { digits: 0, signed: true }),
      threshold: Number((Number(currentPrice) * (1 + change)).toPrecision(PRESET_SIGNIFICANT_DIGITS)),
    };
  });
}

export function ThresholdField({ currency, currentPrice }: ThresholdFieldProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { values, setFieldValue } = useFormikContext<AlertFormValues>();
  const isPercentage = values.kind === 'pct_move';
  const presets = listPresets(values.kind, currentPrice);

  return (
    <View className="gap-3">
      <FormField
        name="threshold"
        label={t(isPercentage ? 'form.move' : 'form.price')}
        suffix={isPercentage ? '%' : currency}
        inputMode="decimal"
      />
      {presets.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-1">
          {presets.map(({ label, threshold }) => (
            <Chip
              key={label}
              label={label}
              className="min-w-[44px] items-center"
              onPress={() => void setFieldValue('threshold', formatNumberInput(threshold))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
