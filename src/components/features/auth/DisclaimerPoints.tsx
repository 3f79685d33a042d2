import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { PointRow } from '@/components/base/PointRow';
import { Section } from '@/components/base/Section';

const POINTS = [
  { key: 'status', icon: 'scale-balance', tint: 'indigo' },
  { key: 'information', icon: 'creation', tint: 'pink' },
  { key: 'custody', icon: 'bank', tint: 'teal' },
  { key: 'risk', icon: 'chart-line-variant', tint: 'amber' },
] as const;

export function DisclaimerPoints({ footer }: { footer?: string }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Section footer={footer}>
      {POINTS.map(({ key, icon, tint }) => (
        <PointRow
          key={key}
          icon={icon}
          tint={tint}
          title={t(`disclaimer.points.${key}.title`)}
          text={t(`disclaimer.points.${key}.text`)}
        />
      ))}
    </Section>
  );
}
