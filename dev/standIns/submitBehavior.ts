import type { ReactNode } from 'react';

import { TextInput, type TextInputProps } from 'react-native';

/** react-native-web ignores `submitBehavior`, and submits a multiline field on Enter only with `blurOnSubmit`. */
export function installSubmitBehavior(): void {
  const inputComponent = TextInput as unknown as { render: (props: TextInputProps, ref: unknown) => ReactNode };
  const renderInput = inputComponent.render;
  inputComponent.render = (props, ref) => {
    const submitsOnEnter = props.submitBehavior === 'submit' || props.submitBehavior === 'blurAndSubmit';
    return renderInput(submitsOnEnter ? { ...props, blurOnSubmit: true } : props, ref);
  };
}
