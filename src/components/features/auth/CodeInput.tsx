import { type ReactElement, useState } from 'react';

import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/base/Text';

export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the code after an edit. A pasted code, also as "123 456" or within a sentence, replaces `previousCode`. */
function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = WHOLE_CODE_PATTERN.exec(insertedText)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Draws a box for each digit, under one transparent input that takes typing, pasting and autofill. */
export function CodeInput({ label, value, hasError, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={twMerge(
              'h-[60px] flex-1 items-center justify-center rounded-control border border-border bg-card',
              isFocused && index === activeIndex && 'border-2 border-accent',
              hasError && 'border-loss',
            )}
          >
            <Text variant="title" tabular className="font-semibold">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor="transparent"
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="absolute inset-0 text-transparent"
      />
    </View>
  );
}
