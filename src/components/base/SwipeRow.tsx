import { type ReactElement, cloneElement } from 'react';

import { type AccessibilityActionEvent, type AccessibilityProps, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { twMerge } from 'tailwind-merge';

import { COMPACT_FONT_SCALE_LIMIT, PAGE_MARGIN } from '@/constants/layout';

import { Icon } from './Icon';
import type { IconAction } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwipeAction extends IconAction {
  isDestructive?: boolean;
}

interface SwipeRowProps {
  actions: SwipeAction[];
  /** One row, which receives the same actions as accessibility actions. */
  children: ReactElement<AccessibilityProps>;
}

function ActionButton({ label, icon, onPress, isDestructive }: SwipeAction): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className={twMerge('w-[72px] items-center justify-center gap-0.5', isDestructive ? 'bg-danger' : 'bg-muted')}
    >
      <Icon name={icon} size={20} color="onButton" />
      <Text variant="caption" tone="onButton" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View className="flex-row">
        {actions.map((action) => (
          <ActionButton
            key={action.label}
            {...action}
            onPress={() => {
              swipeable.close();
              action.onPress();
            }}
          />
        ))}
      </View>
    );
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={{ marginHorizontal: -PAGE_MARGIN }}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      <View className="bg-card px-4">
        {cloneElement(children, {
          accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: runAccessibilityAction,
        })}
      </View>
    </ReanimatedSwipeable>
  );
}
