import { type ReactElement, useState } from 'react';

import { Button, Field, Stack } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { Table } from '@/domain/event/schema';
import { patchItem } from '@/domain/floorPlan/itemEdits';
import { refTo } from '@/domain/floorPlan/items';
import { isNameTaken, renameTable, tableNamed } from '@/domain/floorPlan/tableEdits';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { editEvent } from '@/stores/editing';

import { swapNames } from '../itemActions';

interface Typing {
  text: string;
  /** The name before the first letter, which the table has again whenever the text cannot be its name. */
  was: Pick<Table, 'name' | 'nameTyped'>;
}

/** Saves with every letter, all in one undo step. Another table's name is offered as a swap of the two. */
export function TableNameField({ table }: { table: Table }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [typing, setTyping] = useState<Typing | null>(null);
  const holder = typing ? tableNamed(doc, typing.text) : undefined;
  const other = holder?.id === table.id ? undefined : holder;
  const isBlank = typing?.text.trim() === '';

  function type(text: string): void {
    const was = typing?.was ?? { name: table.name, nameTyped: table.nameTyped };
    setTyping({ text, was });
    const isNew = text.trim() !== '' && text.trim() !== was.name && !isNameTaken(doc, table.id, text);
    editEvent(
      table.eventId,
      t('roomPlan.step.change', { name: was.name }),
      (now) => (isNew ? renameTable(now, table.id, text) : patchItem(now, refTo(table), was)),
      `name ${table.id}`,
    );
  }

  return (
    <Stack gap="sm">
      <Field
        label={t('roomPlan.name')}
        value={typing?.text ?? table.name}
        error={isBlank ? t('common.nameRequired') : other && t('roomPlan.nameTaken')}
        maxLength={LIMITS.nameLength}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={type}
        // The offer stays, since reaching for it leaves the field.
        onBlur={() => other || setTyping(null)}
      />
      {other && (
        <Button
          compact
          variant="action"
          icon="swap-horizontal"
          label={t('roomPlan.swap.namesWith', { name: other.name })}
          onPress={() => swapNames(doc, table.id, other.id) && setTyping(null)}
        />
      )}
    </Stack>
  );
}
