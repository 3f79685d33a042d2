import type { ReactElement } from 'react';

import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
}

/** A TextField bound to the enclosing Formik form. Its error appears after the first blur or submit. */
export function FormField({ name, onChangeText, onBlur, ...fieldProps }: FormFieldProps): ReactElement {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => {
        void setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        void setTouched(true);
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
