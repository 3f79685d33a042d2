import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { IconButton } from './IconButton';
import type { InputProps } from './Input';
import { TextField } from './TextField';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const clearButton = (
    <IconButton
      icon="close"
      variant="muted"
      label={t('actions.clear')}
      onPress={() => props.onChangeText('')}
      className="-mr-2.5"
    />
  );
  return (
    <TextField
      label={props.placeholder}
      isLabelHidden
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      // A single-line field would clip its placeholder.
      multiline={hasLargeText}
      returnKeyType="search"
      submitBehavior="blurAndSubmit"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
