import { type ReactElement, useMemo, useState } from 'react';

import { CirclePicker } from '@/components/circles/CirclePicker';
import { TablePickerSheet } from '@/components/seating';
import { editAndTell } from '@/components/seating/editByHand';
import { Button, IconButton, ListRow, Row, Sheet, STATUS_LOOKS } from '@/components/ui';
import { mayAsk } from '@/components/wishes/mayAsk';
import { addToCircle, removeFromCircle, withCircle } from '@/domain/circles/edits';
import { offersCircles } from '@/domain/circles/relevance';
import { type Circle, type Edit, type Guest, type Status, STATUSES } from '@/domain/event/schema';
import { deleteGuests, setGroup, setStatus } from '@/domain/guests/edits';
import { type GroupChoice, inGroup, lacksGroupName } from '@/domain/guests/groups';
import { guestNames } from '@/domain/event/naming';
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
  const [sheet, setSheet] = useState<'seat' | 'status' | 'group' | 'circle' | null>(null);
  const ids = useMemo(() => guests.map(({ id }) => id), [guests]);
  const names = guestNames(guests, t);
  const close = (): void => setSheet(null);
  useDismissKey(onDone);

  async function apply(label: string, edit: Edit): Promise<void> {
    if ((await mayAsk(doc, edit, t)) && editAndTell(doc.event.id, label, edit, () => label)) onDone();
  }

  async function changeStatus(status: Status): Promise<void> {
    if (status === 'absent' && !(await mayMarkAbsent(doc, guests, t))) return;
    await apply(t('guests.did.status', { names, status: t(`common.status.${status}`) }), (now) =>
      setStatus(now, ids, status),
    );
  }

  const changeGroup = (choice: GroupChoice): Promise<void> =>
    apply(t('guests.did.group', { names }), (now) =>
      inGroup(now, choice, (grouped, groupId) => setGroup(grouped, ids, groupId)),
    );

  const areAllIn = ({ id }: Circle): boolean => guests.every(({ circleIds }) => circleIds.includes(id));

  function changeCircle(circle: Circle): Promise<void> {
    const values = { names, name: circle.name };
    return areAllIn(circle)
      ? apply(t('circles.members.left', values), (now) => removeFromCircle(now, ids, circle.id))
      : apply(t('circles.members.joined', values), (now) =>
          addToCircle(withCircle(now, circle), ids, circle.id),
        );
  }

  async function remove(): Promise<void> {
    if (await mayDelete(doc, guests, t))
      await apply(t('guests.did.deleted', { names }), (now) => deleteGuests(now, ids));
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
      {offersCircles(doc) && (
        <Button {...action} label={t('circles.one')} onPress={() => setSheet('circle')} />
      )}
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
      {sheet === 'circle' && (
        <CirclePicker
          doc={doc}
          title={t('circles.members.join')}
          subtitle={names}
          isTicked={areAllIn}
          onPick={changeCircle}
          onClose={close}
        />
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
