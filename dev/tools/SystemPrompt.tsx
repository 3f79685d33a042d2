import { type ReactElement, useEffect, useState } from 'react';

import { Modal, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';

import { createEmitter } from '../emitter';

interface Prompt {
  title: string;
  message: string;
  actions: { label: string; onPress: () => void }[];
}

const prompts = createEmitter<Prompt>();

/** Shows a dialog in place of one from the operating system. Resolves to the value of the chosen label. */
export function showSystemPrompt<Value>(
  title: string,
  message: string,
  valuesByLabel: Record<string, Value>,
): Promise<Value> {
  return new Promise<Value>((resolve) => {
    const actions = Object.entries(valuesByLabel).map(([label, value]) => ({ label, onPress: () => resolve(value) }));
    prompts.emit({ title, message, actions });
  });
}

export function SystemPrompt(): ReactElement | null {
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  useEffect(() => prompts.addListener(setPrompt), []);
  if (!prompt) return null;

  return (
    <Modal transparent>
      <View className="flex-1 items-center justify-center" style={{ backgroundColor: 'rgba(0, 0, 0, 0.45)' }}>
        <View style={{ width: 300 }}>
          <Card title={prompt.title} subtitle={prompt.message}>
            {prompt.actions.map(({ label, onPress }, index) => (
              <Button
                key={label}
                variant={index === 0 ? 'primary' : 'secondary'}
                label={label}
                onPress={() => {
                  setPrompt(null);
                  onPress();
                }}
              />
            ))}
          </Card>
        </View>
      </View>
    </Modal>
  );
}
