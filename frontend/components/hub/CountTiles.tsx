import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, StatTile } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { seatsLacking } from '@/domain/circles/reservations';
import { seatCount } from '@/domain/event/lookup';
import { awaitsSeating, nextStep } from '@/domain/event/nextStep';
import { STATUSES } from '@/domain/event/schema';
import { countGuests } from '@/domain/guests/counts';
import { findIssues } from '@/domain/seating/rules';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { takeStep } from './steps';

export function CountTiles(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const counts = countGuests(doc);
  const seats = seatCount(doc);
  const missing = seatsLacking(doc);
  const shortage =
    missing > 0
      ? t('events.hub.missingSeats', { count: missing })
      : counts.noChair > 0 && t('events.hub.noChair', { count: counts.noChair });
  const showGuests = (filter: Record<string, string>) => () =>
    router.push(eventRoute(doc.event.id, 'guests', filter));

  return (
    <Row wrap>
      {STATUSES.map((status) => (
        <StatTile
          key={status}
          label={t(`events.hub.status.${status}`)}
          value={t.number(counts[status])}
          context={t('events.hub.shareOfInvited', {
            percent: Math.round((100 * counts[status]) / doc.guests.length),
          })}
          onPress={showGuests({ status })}
        />
      ))}
      <IssuesTile />
      <StatTile
        label={t('common.seated')}
        value={t.number(counts.seated)}
        context={t('events.hub.freeSeats', { count: seats - counts.seated })}
        onPress={showGuests({ seated: 'yes' })}
      />
      <StatTile
        label={t('common.unseated')}
        value={t.number(counts.unseated + counts.noChair)}
        context={shortage || t('events.hub.enoughSeats')}
        tone={shortage ? 'warning' : 'quiet'}
        onPress={showGuests({ seated: 'no' })}
      />
    </Row>
  );
}

function IssuesTile(): ReactElement {
  const t = useT();
  const doc = useEvent();
  if (awaitsSeating(doc)) {
    const step = nextStep(doc);
    return (
      <StatTile
        label={t('events.hub.toDo')}
        value={t.number(1)}
        context={t(`events.hub.next.${step}`)}
        tone="action"
        onPress={() => takeStep(doc.event.id, step)}
      />
    );
  }
  const issues = findIssues(doc).length;
  return (
    <StatTile
      label={t('events.hub.issues')}
      value={t.number(issues)}
      context={t(issues > 0 ? 'events.hub.issuesOpen' : 'events.hub.issuesNone')}
      tone={issues > 0 ? 'warning' : 'success'}
      onPress={() => takeStep(doc.event.id, 'check')}
    />
  );
}
