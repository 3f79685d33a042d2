import type { ReactElement } from 'react';

import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { Tint } from '@/constants/colors';
import { useTintColors } from '@/hooks/useColors';

interface ProgressBarProps {
  label: string;
  /** The filled fraction, clamped to the range 0 to 1. */
  value: number;
  /** The position of a limit or target, on the same scale as `value`. */
  marker?: number;
  tint?: Tint;
  className?: string;
}

function toPercentage(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1) * 100;
}

export function ProgressBar({ label, value, marker, tint = 'indigo', className }: ProgressBarProps): ReactElement {
  const { solid } = useTintColors(tint);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercentage(value))}
      className={twMerge('h-3.5 justify-center', className)}
    >
      <View className="h-[7px] overflow-hidden rounded-full bg-control">
        <View className="h-full rounded-full" style={{ width: `${toPercentage(value)}%`, backgroundColor: solid }} />
      </View>
      {marker !== undefined && (
        <View
          className="absolute -ml-px h-3.5 w-0.5 rounded-full bg-primary"
          style={{ left: `${toPercentage(marker)}%` }}
        />
      )}
    </View>
  );
}
