import { type ReactElement, useState } from 'react';

import { Button, Field, IconButton, Sheet, Toggle } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/domain/event/refusal';
import type { Edit, Group } from '@/domain/event/schema';
import { deleteGroup, freeGroupName, inGroup, renameGroup, setKeepTogether } from '@/domain/guests/groups';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { confirm, confirmDiscard } from '@/stores/dialog';

import { attempt } from '../attempt';

/** Creates a group or, given one, renames it, switches its keep-together or deletes it. */
export function GroupSheet({ group, onClose }: { group?: Group; onClose: () => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const edit = useEdit();
  const [typed, setTyped] = useState(group?.name ?? '');
  const [together, setTogether] = useState(group?.keepTogether ?? true);
  const [hasTried, setTried] = useState(false);
  const name = attempt(() => freeGroupName(doc, typed, group?.id));

  function apply(message: string, change: Edit): void {
    if (edit(message, change, message) !== 'refused') onClose();
  }

  function save(): void {
    if (name instanceof Refusal) return setTried(true);
    apply(t('guests.did.saved', { names: name }), (now) =>
      inGroup(group ? renameGroup(now, group.id, name) : now, group?.id ?? { name }, (named, groupId) =>
        setKeepTogether(named, groupId as string, together),
      ),
    );
  }

  async function remove({ id, name: names }: Group): Promise<void> {
    const question = { title: t('guests.ask.delete', { names }), message: t('guests.groups.deleteEffect') };
    if (!(await confirm({ ...question, label: t('common.delete'), destructive: true }))) return;
    apply(t('guests.did.deleted', { names }), (now) => deleteGroup(now, id));
  }

  async function close(): Promise<void> {
    const isChanged = typed !== (group?.name ?? '') || together !== (group?.keepTogether ?? true);
    if (!isChanged || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(group ? 'guests.groups.edit' : 'guests.groups.new')}
      onClose={close}
      actions={
        group && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('common.delete')}
            onPress={() => remove(group)}
          />
        )
      }
      footer={<Button variant="primary" label={t('common.save')} onPress={save} />}
    >
      <Field
        label={t('guests.groups.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        autoFocus={!group}
        maxLength={LIMITS.nameLength}
        error={hasTried && name instanceof Refusal ? name.explain(t) : null}
      />
      <Toggle
        label={t('guests.groups.keepTogether')}
        hint={t('guests.groups.keepTogetherHint')}
        value={together}
        onChange={setTogether}
      />
    </Sheet>
  );
}
