import type { ReactElement } from 'react';

import { AlertCard, Button, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { firstUnmetNeed } from '@/domain/documents';
import type { ExportSettings } from '@/domain/documents/settings';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { type Delivery, waysOut } from '@/services/printing';

import type { ChosenTables } from './useChosenTables';
import { useGeneration } from './useGeneration';

interface GenerateButtonsProps {
  settings: ExportSettings;
  tableIds: ChosenTables;
}

export function GenerateButtons({ settings, tableIds }: GenerateButtonsProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { attempt, progress, start, cancel } = useGeneration(settings, tableIds);
  const canPrint = firstUnmetNeed(doc, settings.document) === null;
  const working = attempt && !attempt.failed ? attempt.delivery : null;
  const { deliveries, blankBacks, needsPaperChosen } = waysOut(settings);
  const [main, second] = deliveries;

  const control = (delivery: Delivery) => ({
    // A browser has only the print dialog, which also saves the PDF.
    ...(delivery === 'print' && second
      ? ({ label: t('documents.print'), icon: 'print-outline' } as const)
      : { label: t('documents.generate') }),
    onPress: () => start(delivery),
    busy: working === delivery,
    disabled: !canPrint || working !== null,
  });
  const hint = needsPaperChosen
    ? t('documents.printHint.choosePaper', { paper: t(`documents.paperName.${settings.paper}`) })
    : blankBacks && t('documents.printHint.blankBacks');

  return (
    <>
      {attempt?.failed && canPrint && (
        <AlertCard
          announced
          tone="danger"
          title={t('documents.failed.title')}
          message={t('documents.failed.message')}
          actions={[{ label: t('common.retry'), onPress: () => start(attempt.delivery) }]}
        />
      )}
      {progress !== null && (
        <Row gap="md">
          <Stack gap="xs" grow>
            <Text variant="small">{t('documents.making')}</Text>
            <ProgressBar label={t('documents.making')} fraction={progress} />
          </Stack>
          <Button label={t('common.cancel')} compact onPress={cancel} />
        </Row>
      )}
      {hint && canPrint && (
        <Text variant="meta" tone="quiet">
          {hint}
        </Text>
      )}
      <Row wrap>
        {second && <Button {...control(second)} />}
        <Button variant="primary" grow {...control(main)} />
      </Row>
    </>
  );
}
