import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/base/Gradient';
import { Icon } from '@/components/base/Icon';
import { LogoMark } from '@/components/base/LogoMark';
import { Text } from '@/components/base/Text';

const PROMISES = [
  { key: 'password', icon: 'lock' },
  { key: 'money', icon: 'bank' },
  { key: 'approval', icon: 'fingerprint' },
] as const;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();

  return (
    <Gradient name="brand" className="grow rounded-b-[32px]" style={{ paddingTop: insets.top }}>
      <View className="absolute -right-[110px] -top-[74px] h-[260px] w-[260px] rounded-full bg-on-button opacity-15" />
      <View className="grow justify-between gap-7 px-6 pb-9 pt-7">
        <View className="flex-row items-center gap-3">
          <LogoMark />
          <Text variant="heading" tone="onButton" className="font-semibold">
            {t('common:appName')}
          </Text>
        </View>
        <View className="gap-3">
          <Text variant="total" tone="onButton" role="heading" className="text-[36px] leading-[41px]">
            {t('welcome.headline')}
          </Text>
          <Text tone="onButton" className="text-[16px] leading-[23px] opacity-85">
            {t('welcome.summary')}
          </Text>
          <View className="gap-2.5 pt-3">
            {PROMISES.map(({ key, icon }) => (
              <View key={key} className="flex-row items-center gap-3">
                <View className="opacity-80">
                  <Icon name={icon} size={19} color="onButton" />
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
