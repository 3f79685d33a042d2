import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { TextLink } from '@/components/base/TextLink';
import { useDisclosure } from '@/hooks/useDisclosure';

import { Sheet } from './Sheet';

interface TermLinkProps {
  label: string;
  title?: string;
  explanation: string;
  className?: string;
}

/** A financial term that opens its one-paragraph explanation. */
export function TermLink({ label, title = label, explanation, className }: TermLinkProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <TextLink label={label} icon="information-outline" onPress={sheet.open} className={className} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        <Card>
          <Text>{explanation}</Text>
        </Card>
      </Sheet>
    </>
  );
}
