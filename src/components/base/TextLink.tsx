import type { ReactElement } from 'react';

import { twMerge } from 'tailwind-merge';

import type { Action } from './Button';
import { type IconName, InlineIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  icon?: IconName;
  accessibilityLabel?: string;
  className?: string;
}

/** A small text button. Negative margins give it a 44-point target that takes the room of one line. */
export function TextLink({ label, onPress, icon, accessibilityLabel, className }: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className={twMerge('-my-3 min-h-[44px] max-w-full flex-row items-center gap-1 self-start py-3', className)}
    >
      <Text variant="secondary" tone="accent" className="shrink font-medium">
        {label}
      </Text>
      {icon && <InlineIcon name={icon} size={16} />}
    </Touchable>
  );
}
