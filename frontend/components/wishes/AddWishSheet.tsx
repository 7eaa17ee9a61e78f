import { type ReactElement, useCallback, useState } from 'react';

import { GuestPicker } from '@/components/guests/GuestPicker';
import { ListRow, Sheet, Stack } from '@/components/ui';
import type { Edit, EventDocument, Guest } from '@/domain/event/schema';
import { describeRequest, editFor, type WishRequest } from '@/domain/wishes/requests';
import { PLACE_KINDS } from '@/domain/wishes/schema';
import type { WishSubject } from '@/domain/wishes/subjects';
import { subjectName } from '@/domain/wishes/wording';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { showToast } from '@/stores/toast';

import { WISH_ICONS } from './kinds';
import { mayAsk } from './mayAsk';
import { PlacePicker } from './PlacePicker';
import { SubjectPicker } from './SubjectPicker';

const GUEST_KINDS = ['beside', 'sameTable', 'notBeside', 'apart', ...PLACE_KINDS] as const;

interface AddWishSheetProps {
  /** Without it, the sheet first asks whom the wish is about. */
  about?: WishSubject;
  /** A draft to read in place of the stored event. */
  doc?: EventDocument;
  /** Takes the edit, which the sheet then does not store. */
  onAdd?: (edit: Edit, sentence: string) => void;
  onClose: () => void;
}

/** Builds a wish as it is said: who, how, then with whom or where. Closing a step goes back one. */
export function AddWishSheet({ about, doc: draft, onAdd, onClose }: AddWishSheetProps): ReactElement {
  const t = useT();
  const stored = useEvent();
  const store = useEdit();
  const doc = draft ?? stored;
  const [subject, setSubject] = useState(about);
  const [kind, setKind] = useState<WishRequest['kind'] | null>(null);
  const guestId = subject?.guestId;
  const isOther = useCallback((guest: Guest) => guest.id !== guestId && guest.status !== 'absent', [guestId]);

  async function add(request: WishRequest): Promise<void> {
    const edit = editFor(request);
    const sentence = describeRequest(doc, request, t);
    if (!(await mayAsk(doc, edit, t))) return;
    onClose();
    if (edit(doc) === doc) showToast(t('circles.wishes.known', { wish: sentence }));
    else if (onAdd) onAdd(edit, sentence);
    else store(sentence, edit, t('circles.wishes.added', { wish: sentence }));
  }

  if (!subject) return <SubjectPicker doc={doc} onPick={setSubject} onClose={onClose} />;
  const who = subjectName(doc, subject);
  if (!kind) {
    const hasPlaces = doc.tables.length + doc.roomElements.length > 0;
    return (
      <Sheet title={t('circles.wishes.for', { who })} onClose={about ? onClose : () => setSubject(undefined)}>
        <Stack gap="none">
          {(guestId ? GUEST_KINDS : PLACE_KINDS).map((choice) => {
            const lacksPlace = (choice === 'near' || choice === 'far') && !hasPlaces;
            return (
              <ListRow
                key={choice}
                chevron
                icon={WISH_ICONS[choice]}
                title={t(`circles.kind.${choice}`)}
                meta={t(lacksPlace ? 'circles.wishes.noPlaces' : `circles.kindHint.${choice}`)}
                disabled={lacksPlace}
                onPress={() => setKind(choice)}
              />
            );
          })}
        </Stack>
      </Sheet>
    );
  }

  const step = { doc, title: t(`circles.kind.${kind}`), subtitle: who, onClose: () => setKind(null) };
  return kind === 'near' || kind === 'far' ? (
    <PlacePicker {...step} onPick={(placeId) => add({ ...subject, kind, placeId })} />
  ) : (
    <GuestPicker
      {...step}
      offers={isOther}
      onPick={(guestBId) => add({ kind, guestAId: guestId as string, guestBId })}
    />
  );
}
