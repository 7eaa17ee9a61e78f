import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AlertCard, Button, Row } from '@/components/ui';
import { firstUnmetNeed } from '@/domain/documents';
import type { ExportSettings } from '@/domain/documents/settings';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { DELIVERIES, type Delivery, exportDocument } from '@/services/printing';

interface Attempt {
  delivery: Delivery;
  failed: boolean;
}

/** Laying out a large event holds the thread, so the spinner gets a moment to appear first. */
const afterPaint = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 32));

export function GenerateButtons({ settings }: { settings: ExportSettings }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const canPrint = firstUnmetNeed(doc, settings.document) === null;
  const working = attempt && !attempt.failed ? attempt.delivery : null;
  const [main, second] = DELIVERIES;

  async function generate(delivery: Delivery): Promise<void> {
    setAttempt({ delivery, failed: false });
    try {
      await afterPaint();
      await exportDocument(doc, settings, delivery);
      setAttempt(null);
    } catch {
      setAttempt({ delivery, failed: true });
    }
  }
  const control = (delivery: Delivery) => ({
    onPress: () => generate(delivery),
    busy: working === delivery,
    disabled: !canPrint || working !== null,
  });

  return (
    <>
      {attempt?.failed && canPrint && (
        <View role="alert">
          <AlertCard
            tone="danger"
            title={t('documents.failed.title')}
            message={t('documents.failed.message')}
            actions={[{ label: t('common.retry'), onPress: () => generate(attempt.delivery) }]}
          />
        </View>
      )}
      <Row wrap>
        {second && <Button label={t('documents.print')} icon="print-outline" {...control(second)} />}
        <Button label={t('documents.generate')} variant="primary" grow {...control(main)} />
      </Row>
    </>
  );
}
