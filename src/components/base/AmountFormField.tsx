import { type ReactElement, useState } from 'react';

import { useField } from 'formik';

import { parseNumberInput } from '@/formatting/numberInput';
import { formatNumber } from '@/formatting/numbers';

import { TextField, type TextFieldProps } from './TextField';

interface AmountFormFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'placeholder' | 'inputClassName'> {
  name: string;
  currency: string;
}

function formatAmountText(text: string): string {
  const { value } = parseNumberInput(text);
  return value === undefined ? text : formatNumber(value, value.includes('.') ? 2 : 0);
}

/**
 * A money field bound to the enclosing Formik form. A valid amount has group separators only while the field is not
 * focused, because a digit typed into "150,000" would make it ambiguous.
 */
export function AmountFormField({ name, currency, ...fieldProps }: AmountFormFieldProps): ReactElement {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextField
      inputMode="decimal"
      suffix={currency}
      value={isFocused || error ? value : formatAmountText(value)}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        void setTouched(true);
      }}
      {...fieldProps}
    />
  );
}
