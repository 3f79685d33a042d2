import type { ReactElement } from 'react';

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { FormField } from '@/components/base/FormField';
import { formatNumberInput, parseNumberInput } from '@/formatting/numberInput';
import { formatPercent } from '@/formatting/numbers';
import { i18n } from '@/i18n';

import type { AlertKind } from './AlertIcon';
import type { AlertFormValues } from './alertFormValues';

const PRESET_PERCENTAGES = [2, 5, 10, 20];
const PRESET_SIGNIFICANT_DIGITS = 3;

interface ThresholdFieldProps {
  currency?: string;
  currentPrice?: string;
}

interface Preset {
  label: string;
  accessibilityLabel: string;
  threshold: number;
}

function buildPreset(kind: Exclude<AlertKind, 'recap'>, percentage: number, currentPrice?: string): Preset {
  const percent = formatPercent(percentage / 100, { digits: 0 });
  const accessibilityLabel = i18n.t(`alerts:form.presets.${kind}`, { percent });
  if (kind === 'pct_move') return { label: percent, accessibilityLabel, threshold: percentage };

  const change = (kind === 'price_below' ? -percentage : percentage) / 100;
  const threshold = Number((Number(currentPrice) * (1 + change)).toPrecision(PRESET_SIGNIFICANT_DIGITS));
  return { label: formatPercent(change, { digits: 0, signed: true }), accessibilityLabel, threshold };
}

function listPresets(kind: AlertKind | null, currentPrice?: string): Preset[] {
  if (kind === null || kind === 'recap') return [];
  if (kind !== 'pct_move' && currentPrice === undefined) return [];
  return PRESET_PERCENTAGES.map((percentage) => buildPreset(kind, percentage, currentPrice));
}

/** Compares a typed price with the current one, which reveals a wrong direction or a missing digit before saving. */
function formatPriceHint({ kind, threshold }: AlertFormValues, currentPrice?: string): string | undefined {
  if (kind !== 'price_below' && kind !== 'price_above') return undefined;
  const price = Number(parseNumberInput(threshold).value);
  if (!(price > 0) || currentPrice === undefined) return undefined;

  const change = price / Number(currentPrice) - 1;
  const isAlreadyMet = kind === 'price_below' ? change > 0 : change < 0;
  if (isAlreadyMet) return i18n.t(`alerts:form.alreadyMet.${kind}`);
  return i18n.t(`alerts:form.distance.${kind}`, { percent: formatPercent(Math.abs(change)) });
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
        hint={formatPriceHint(values, currentPrice)}
        inputMode="decimal"
      />
      {presets.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-1">
          {presets.map(({ threshold, ...labels }) => (
            <Chip
              key={labels.label}
              {...labels}
              className="min-w-[44px] items-center"
              onPress={() => void setFieldValue('threshold', formatNumberInput(threshold))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
