import { type ReactElement, useState } from 'react';

import { Button, Field, IconButton, Sheet } from '@/components/ui';
import { changedFields } from '@/domain/event/changedFields';
import { isSameData } from '@/domain/event/history';
import { addGift, deleteGift, freeGift, updateGift } from '@/domain/gifts/edits';
import { type GiftForm, type GiftFormErrors, readGiftForm, toGiftForm } from '@/domain/gifts/form';
import type { Gift } from '@/domain/gifts/schema';
import { useEventId } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { confirm, confirmDiscard } from '@/stores/dialog';
import { editGifts } from '@/stores/giftSharing';

interface GiftEditorProps {
  /** Null for a new gift. */
  gift: Gift | null;
  onClose: () => void;
}

export function GiftEditor({ gift, onClose }: GiftEditorProps): ReactElement {
  const t = useT();
  const eventId = useEventId();
  const [initial] = useState(() => toGiftForm(gift, t.language));
  const [form, setForm] = useState(initial);
  const [errors, setErrors] = useState<GiftFormErrors>({});

  const field = (name: keyof GiftForm) => ({
    label: t(`gifts.field.${name}`),
    value: form[name],
    error: errors[name]?.explain(t),
    onChangeText(text: string) {
      setForm((typed) => ({ ...typed, [name]: text }));
      setErrors((shown) => ({ ...shown, [name]: undefined }));
    },
  });

  function save(): void {
    const { details, errors: found } = readGiftForm(form);
    setErrors(found);
    if (!details) return;
    // Another tab or phone may have changed the other fields while the form was open.
    const touched = Object.keys(changedFields(initial, form)).map((name) => [name, details[name as never]]);
    const outcome = editGifts(eventId, (doc) =>
      gift ? updateGift(doc, gift.id, Object.fromEntries(touched)) : addGift(doc, details),
    );
    if (outcome !== 'refused') onClose();
  }

  async function remove(seen: Gift): Promise<void> {
    const { id, title, reserved } = seen;
    const agreed = await confirm({
      title: t('gifts.delete.title', { title }),
      message: t(reserved ? 'gifts.delete.reserved' : 'gifts.delete.message'),
      label: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    onClose();
    editGifts(eventId, (doc) => deleteGift(doc, id, seen));
  }

  async function free(seen: Gift): Promise<void> {
    const agreed = await confirm({
      title: t('gifts.release.title', { title: seen.title }),
      message: t('gifts.release.message'),
      label: t('gifts.release.action'),
      destructive: true,
    });
    if (agreed) editGifts(eventId, (doc) => freeGift(doc, seen.id, seen));
  }

  async function close(): Promise<void> {
    if (isSameData(form, initial) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(gift ? 'gifts.edit' : 'gifts.add')}
      subtitle={gift?.reserved ? t('gifts.reservedHint') : undefined}
      onClose={close}
      actions={
        gift && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('gifts.delete.action')}
            onPress={() => remove(gift)}
          />
        )
      }
      footer={<Button label={t('common.save')} variant="primary" onPress={save} />}
    >
      {gift?.reserved && (
        <Button icon="lock-open-outline" label={t('gifts.release.action')} onPress={() => free(gift)} />
      )}
      <Field {...field('title')} autoFocus={!gift} onSubmitEditing={save} />
      <Field {...field('price')} inputMode="decimal" onSubmitEditing={save} />
      <Field
        {...field('url')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Field {...field('note')} multiline />
    </Sheet>
  );
}
