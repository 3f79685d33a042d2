import type { ReactElement } from 'react';

import { Formik, type FormikHelpers } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/base/Button';
import { TextField, type TextFieldProps } from '@/components/base/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';

const MAX_EMAIL_LENGTH = 254;
// The server validates the address fully. This catches typing errors without a request.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

interface EmailFormProps extends Omit<TextFieldProps, 'value' | 'error'> {
  submitLabel: string;
  /** Receives the trimmed, lower-case address. A rejection is shown by the field. */
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ submitLabel, onSubmit, defaultValue = '', ...fieldProps }: EmailFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const schema = object({
    email: string()
      .trim()
      .lowercase()
      .required(t('email.required'))
      .matches(EMAIL_PATTERN, { message: t('email.invalid'), excludeEmptyString: true }),
  });

  async function submitEmail(
    values: { email: string },
    { setFieldError }: FormikHelpers<{ email: string }>,
  ): Promise<void> {
    try {
      await onSubmit(schema.cast(values).email);
    } catch (error) {
      setFieldError('email', getErrorCode(error) === 'invalid' ? t('email.invalid') : getErrorMessage(error));
    }
  }

  return (
    <Formik initialValues={{ email: defaultValue }} validationSchema={schema} onSubmit={submitEmail}>
      {({ values, errors, submitCount, isSubmitting, handleChange, submitForm }) => (
        <>
          <TextField
            icon="email"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            maxLength={MAX_EMAIL_LENGTH}
            value={values.email}
            error={submitCount > 0 ? errors.email : undefined}
            onChangeText={handleChange('email')}
            onSubmitEditing={isOnline && !isSubmitting ? submitForm : undefined}
            {...fieldProps}
          />
          <Button label={submitLabel} isLoading={isSubmitting} disabled={!isOnline} onPress={submitForm} />
        </>
      )}
    </Formik>
  );
}
