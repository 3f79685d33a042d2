import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/base/Card';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';

import { formatWholePercent } from './labels';

export function SyncProgressCard(props: { stage: 'holdings' | 'history'; progress: number }): ReactElement {
  const { stage, progress } = props;
  const { t } = useTranslation('portfolio');
  const title = t(`sync.${stage}Title`);
  return (
    <Card
      title={title}
      subtitle={t(`sync.${stage}Message`)}
      accessory={
        <Text variant="label" tone="accent" tabular>
          {formatWholePercent(progress)}
        </Text>
      }
    >
      <ProgressBar label={title} value={progress} />
    </Card>
  );
}
