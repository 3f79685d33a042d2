import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { Gradient } from '@/components/base/Gradient';
import { InlineIcon } from '@/components/base/Icon';
import { LogoMark } from '@/components/base/LogoMark';
import { Text } from '@/components/base/Text';

const PROMISES = [
  { key: 'password', icon: 'lock' },
  { key: 'money', icon: 'bank' },
  { key: 'approval', icon: 'fingerprint' },
] as const;
// Below this window height, in points at the default text size, the full hero pushes the sign-in form out of view.
const MIN_FULL_LAYOUT_HEIGHT = 780;

const FULL_LAYOUT = { contentClass: 'gap-5 pb-7 pt-4', headlineClass: 'text-[36px] leading-[41px]', logoSize: 48 };
const COMPACT_LAYOUT = { contentClass: 'gap-3 pb-5 pt-2', headlineClass: 'text-[28px] leading-[32px]', logoSize: 36 };

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const { contentClass, headlineClass, logoSize } = isCompact ? COMPACT_LAYOUT : FULL_LAYOUT;

  return (
    <Gradient name="brand" className="grow rounded-b-[32px]" style={{ paddingTop: insets.top }}>
      <View className="absolute -right-[110px] -top-[74px] h-[260px] w-[260px] rounded-full bg-on-button opacity-15" />
      <View className={twMerge('grow justify-between px-6', contentClass)}>
        <View className="flex-row items-center gap-3">
          <LogoMark size={logoSize} />
          <Text variant="heading" tone="onButton" className="font-semibold">
            {t('common:appName')}
          </Text>
        </View>
        <View className="gap-3">
          <Text variant="total" tone="onButton" role="heading" className={headlineClass}>
            {t('welcome.headline')}
          </Text>
          {!isCompact && (
            <Text tone="onButton" className="pb-1 text-[16px] leading-[23px] opacity-85">
              {t('welcome.summary')}
            </Text>
          )}
          <View className="gap-2">
            {PROMISES.map(({ key, icon }) => (
              <View key={key} className="flex-row items-center gap-3">
                <View className="opacity-80">
                  <InlineIcon name={icon} size={19} color="onButton" />
                </View>
                <Text tone="onButton" className="flex-1">
                  {t(`welcome.promises.${key}`)}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </View>
    </Gradient>
  );
}
