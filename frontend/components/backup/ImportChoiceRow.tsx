import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, Pill, Row, Stack, Text } from '@/components/ui';
import { localDay } from '@/domain/event/calendar';
import { describeRepair } from '@/domain/event/repair';
import type { EventDocument } from '@/domain/event/schema';
import { countGuests } from '@/domain/guests/counts';
import { useT } from '@/hooks/useT';
import { chooseImport, type ImportChoice, type ImportRow } from '@/stores/backupImport';
import { space } from '@/theme';

export function ImportChoiceRow({ row }: { row: ImportRow }): ReactElement {
  const t = useT();
  const { doc, current, dropped, isIdentical, choice } = row;
  const options: { value: ImportChoice; label: string }[] = current
    ? [
        { value: 'skip', label: t('backup.review.keepMine') },
        { value: 'take', label: t('backup.review.replace') },
        { value: 'both', label: t('backup.review.keepBoth') },
      ]
    : [
        { value: 'take', label: t(dropped ? 'backup.review.repair' : 'backup.review.add') },
        { value: 'skip', label: t('backup.review.skip') },
      ];
  const remark = current?.giftShare && choice !== 'skip' && t(`backup.review.sharedList.${choice}`);

  return (
    <Stack gap="sm" style={styles.row}>
      <Stack gap="none">
        <Text role="heading" bold>
          {doc.event.name}
        </Text>
        {(isIdentical || !current) && (
          <Text variant="meta" tone="quiet">
            {t(isIdentical ? 'backup.review.identical' : 'backup.review.notHere')}
          </Text>
        )}
      </Stack>
      {!isIdentical && (
        <>
          <Row style={styles.versions}>
            <Version label={t('backup.review.inFile')} doc={doc} other={current} />
            {current && <Version label={t('backup.review.onDevice')} doc={current} other={doc} />}
          </Row>
          {dropped && (
            <Text variant="small" tone="warning">
              {describeRepair(dropped, t)}
            </Text>
          )}
          <ChipGroup
            hideLabel
            label={doc.event.name}
            options={options}
            value={choice}
            onChange={(next) => chooseImport(row, next)}
          />
          {remark && (
            <Text variant="meta" tone="quiet">
              {remark}
            </Text>
          )}
        </>
      )}
    </Stack>
  );
}

function Version({
  label,
  doc,
  other,
}: {
  label: string;
  doc: EventDocument;
  other: EventDocument | null;
}): ReactElement {
  const t = useT();
  const { name, date, updatedAt } = doc.event;
  const lines = [
    other && other.event.name !== name ? name : null,
    date && t.day(date),
    t('common.guests', { count: doc.guests.length }),
    t('events.card.seated', { count: countGuests(doc).seated }),
    t('common.tables', { count: doc.tables.length }),
    t('backup.review.gifts', { count: doc.gifts.length }),
  ];
  const moment = new Date(updatedAt);
  const clock = moment.toLocaleTimeString(t.language, { hour: 'numeric', minute: '2-digit' });
  const time = [t.day(localDay(moment)), clock.replace(/ /g, '\u00a0')].join(' · ');
  return (
    <Stack gap="xs" style={styles.version}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant="meta">{lines.filter(Boolean).join('\n')}</Text>
      <Text variant="meta" tone="quiet">
        {t('backup.review.changed', { time })}
      </Text>
      {other && Date.parse(updatedAt) > Date.parse(other.event.updatedAt) && (
        <Row>
          <Pill label={t('backup.review.newer')} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  versions: { alignItems: 'flex-start', gap: space.md },
  version: { flex: 1 },
});
