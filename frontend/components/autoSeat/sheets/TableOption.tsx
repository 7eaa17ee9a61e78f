import type { ReactElement } from 'react';

import { Button, type IconName, ListRow, Text } from '@/components/ui';
import { idsOf, seatedAt } from '@/domain/event/lookup';
import type { Guest } from '@/domain/event/schema';
import { describeFit } from '@/domain/seating/byHand';
import { partyNames } from '@/domain/seating/households';
import { describeProspect } from '@/domain/seating/preview/choiceWording';
import { rowsAt } from '@/domain/seating/preview/listing';
import { type Prospect, prospectAt, prospectOfSwap } from '@/domain/seating/preview/prospects';
import type { TableFit } from '@/domain/seating/rules';
import { useT } from '@/hooks/useT';
import type { Tone } from '@/theme';

import type { SheetProps } from './types';

function lookOf({ bar, separated, leaving }: Prospect, isPresent: boolean): { icon: IconName; tone: Tone } {
  if (bar) return { icon: bar.kind === 'tableLock' ? 'lock-closed' : 'remove', tone: 'quiet' };
  if (separated.length > 0) return { icon: 'warning-outline', tone: 'danger' };
  if (leaving.length > 0) return { icon: 'people-outline', tone: 'action' };
  return isPresent ? { icon: 'sparkles', tone: 'accent' } : { icon: 'checkmark', tone: 'success' };
}

interface TableOptionProps extends Omit<SheetProps, 'onClose'> {
  party: readonly Guest[];
  fit: TableFit;
}

/** A table that a party could be given: who sits there, who would make room, and what it would break. */
export function TableOption({ preview, party, fit, onChoose, onOpen }: TableOptionProps): ReactElement {
  const t = useT();
  const { after } = preview;
  const { table, isPresent } = fit;
  const prospect = prospectAt(preview, party, table);
  const look = lookOf(prospect, isPresent);
  const outcome = describeProspect(preview, party, table, prospect, t);
  // The outcome has told of separations and of a table that is barred.
  const breaks = prospect.bar || isPresent ? [] : fit.breaks.filter(({ kind }) => kind !== 'separation');
  const known = fit.known.filter((guest) => !prospect.leaving.includes(guest));
  const { against, inFavour } = describeFit(after, { ...fit, breaks, known }, t);
  const effects = against.join(' · ');
  const company = seatedAt(after, table.id).filter((guest) => !party.includes(guest));
  const people = inFavour.length > 0 ? inFavour.join(' · ') : partyNames(after, company, t);
  const canSwap =
    prospect.leaving.length > 0 &&
    rowsAt(preview, table.id).some(({ guests }) => !prospectOfSwap(preview, party, guests).bar);
  return (
    <ListRow
      {...look}
      title={table.name}
      spokenLabel={[table.name, outcome, effects, people].filter(Boolean).join(', ')}
      disabled={prospect.bar !== null}
      onPress={() => onChoose({ kind: 'place', guestIds: idsOf(party), tableId: table.id })}
      actions={
        canSwap && (
          <Button
            compact
            label={t('autoSeat.swap.action')}
            spokenLabel={t('autoSeat.swap.at', { table: table.name })}
            onPress={() => onOpen({ kind: 'swapParty', party, table })}
          />
        )
      }
    >
      <Text variant="meta" tone={look.tone}>
        {outcome}
      </Text>
      {effects !== '' && (
        <Text variant="meta" tone="warning">
          {effects}
        </Text>
      )}
      {people !== '' && (
        <Text variant="meta" tone="quiet" numberOfLines={2}>
          {people}
        </Text>
      )}
    </ListRow>
  );
}
