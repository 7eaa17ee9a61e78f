import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text, Toggle } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { byId } from '@/domain/event/lookup';
import type { Guest } from '@/domain/event/schema';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

interface SeatCardProps {
  guest?: Guest;
  isAbsent: boolean;
  locked: boolean;
  onLock: (locked: boolean) => void;
}

/** Where the guest sits, and the lock on that seat. */
export function SeatCard({ guest, isAbsent, locked, onLock }: SeatCardProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const table = isAbsent ? undefined : byId(doc.tables).get(guest?.tableId ?? '');
  return (
    <Card>
      {guest && table && (
        <Row wrap style={styles.place}>
          <Text bold>{table.name}</Text>
          <Button
            compact
            icon="locate-outline"
            label={t('seating.action.showOnPlan')}
            onPress={() => router.push(eventRoute(doc.event.id, 'plan', { guest: guest.id }))}
          />
        </Row>
      )}
      <Toggle
        label={t('seating.action.lockSeat')}
        hint={t(table ? 'guests.editor.lockHint' : 'guests.editor.lockNeedsSeat')}
        value={locked && table !== undefined}
        disabled={!table}
        onChange={onLock}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ place: { justifyContent: 'space-between' } });
