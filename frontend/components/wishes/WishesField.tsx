import { type ReactElement, useState } from 'react';

import type { Draft } from '@/components/guests/useDraft';
import { Button, FieldFrame } from '@/components/ui';
import { entriesAbout } from '@/domain/wishes/listing';
import type { WishSubject } from '@/domain/wishes/subjects';
import { useT } from '@/hooks/useT';

import { AddWishSheet } from './AddWishSheet';
import { WishRow } from './WishRow';

/** The wishes of the guest, group or circle that a form is about. */
export function WishesField({ about, draft }: { about: WishSubject; draft: Draft }): ReactElement {
  const t = useT();
  const [isAdding, setAdding] = useState(false);
  return (
    <FieldFrame label={t('circles.wishes.title')}>
      {entriesAbout(draft.doc, about).map((entry) => (
        <WishRow key={entry.key} entry={entry} onDrop={() => draft.stage(entry.remove)} />
      ))}
      <Button icon="heart-outline" label={t('circles.wishes.add')} onPress={() => setAdding(true)} />
      {isAdding && (
        <AddWishSheet about={about} doc={draft.doc} onAdd={draft.stage} onClose={() => setAdding(false)} />
      )}
    </FieldFrame>
  );
}
