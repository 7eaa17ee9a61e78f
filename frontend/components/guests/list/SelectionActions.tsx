import { type ReactElement, useMemo, useState } from 'react';

import { TablePickerSheet } from '@/components/seating';
import { editAndTell } from '@/components/seating/handSeating';
import { Button, IconButton, ListRow, Row, Sheet, STATUS_LOOKS } from '@/components/ui';
import { type Edit, type Guest, type Status, STATUSES } from '@/domain/event/schema';
import { deleteGuests, setGroup, setStatus } from '@/domain/guests/edits';
import { type GroupChoice, inGroup, lacksGroupName } from '@/domain/guests/groups';
import { guestNames } from '@/domain/seating/preview/causeWording';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { GroupField } from '../GroupField';
import { mayDelete, mayMarkAbsent } from '../questions';

interface SelectionActionsProps {
  guests: readonly Guest[];
  /** Ends the selection. */
  onDone: () => void;
}

/** What can be done to several guests at once. Each is one undo step. */
export function SelectionActions({ guests, onDone }: SelectionActionsProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [sheet, setSheet] = useState<'seat' | 'status' | 'group' | null>(null);
  const ids = useMemo(() => guests.map(({ id }) => id), [guests]);
  const names = guestNames(guests, t);
  const close = (): void => setSheet(null);
  useDismissKey(onDone);

  function apply(label: string, edit: Edit): void {
    if (editAndTell(doc.event.id, label, edit, () => label)) onDone();
  }

  async function changeStatus(status: Status): Promise<void> {
    if (status === 'absent' && !(await mayMarkAbsent(doc, guests, t))) return;
    apply(t('guests.did.status', { names, status: t(`common.status.${status}`) }), (now) =>
      setStatus(now, ids, status),
    );
  }

  const changeGroup = (choice: GroupChoice): void =>
    apply(t('guests.did.group', { names }), (now) =>
      inGroup(now, choice, (grouped, groupId) => setGroup(grouped, ids, groupId)),
    );

  async function remove(): Promise<void> {
    if (await mayDelete(doc, guests, t))
      apply(t('guests.did.deleted', { names }), (now) => deleteGuests(now, ids));
  }

  const action = { compact: true, grow: true, disabled: guests.length === 0 };
  return (
    <Row wrap>
      <Button
        {...action}
        variant="primary"
        label={t('seating.action.seat')}
        onPress={() => setSheet('seat')}
      />
      <Button {...action} label={t('guests.field.status')} onPress={() => setSheet('status')} />
      <Button {...action} label={t('guests.field.group')} onPress={() => setSheet('group')} />
      <IconButton
        filled
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        disabled={action.disabled}
        onPress={remove}
      />
      {sheet === 'seat' && <TablePickerSheet guestIds={ids} onClose={close} onSeated={onDone} />}
      {sheet === 'status' && (
        <Sheet title={t('guests.list.changeStatus')} subtitle={names} onClose={close}>
          {STATUSES.map((status) => (
            <ListRow
              key={status}
              {...STATUS_LOOKS[status]}
              title={t(`common.status.${status}`)}
              meta={status === 'absent' ? t('guests.absentHint') : undefined}
              onPress={() => changeStatus(status)}
            />
          ))}
        </Sheet>
      )}
      {sheet === 'group' && <GroupSheet guests={guests} onSave={changeGroup} onClose={close} />}
    </Row>
  );
}

interface GroupSheetProps {
  guests: readonly Guest[];
  onSave: (choice: GroupChoice) => void;
  onClose: () => void;
}

function GroupSheet({ guests, onSave, onClose }: GroupSheetProps): ReactElement {
  const t = useT();
  const [choice, setChoice] = useState<GroupChoice>(guests.find(({ groupId }) => groupId)?.groupId ?? null);
  const [hasTried, setTried] = useState(false);
  const save = (): void => (lacksGroupName(choice) ? setTried(true) : onSave(choice));
  return (
    <Sheet
      title={t('guests.list.setGroup')}
      subtitle={guestNames(guests, t)}
      onClose={onClose}
      footer={<Button variant="primary" label={t('common.save')} onPress={save} />}
    >
      <GroupField value={choice} onChange={setChoice} showsErrors={hasTried} />
    </Sheet>
  );
}
