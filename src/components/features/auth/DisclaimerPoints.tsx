import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';

const POINTS = [
  { key: 'status', icon: 'scale-balance', tint: 'indigo' },
  { key: 'information', icon: 'creation', tint: 'pink' },
  { key: 'custody', icon: 'bank', tint: 'teal' },
  { key: 'risk', icon: 'chart-line-variant', tint: 'amber' },
] as const;

export function DisclaimerPoints({ footer }: { footer?: string }) {
  const { t } = useTranslation('auth');
  return (
    <Section footer={footer}>
      {POINTS.map(({ key, icon, tint }) => (
        <ListRow
          key={key}
          className="items-start py-3.5"
          leading={<IconTile icon={icon} tint={tint} />}
          title={t(`disclaimer.points.${key}.title`)}
          titleLines={0}
          subtitle={t(`disclaimer.points.${key}.text`)}
        />
      ))}
    </Section>
  );
}
