import { type ReactElement, useMemo } from 'react';

import { RosterScreen } from '@/components/guests/roster/RosterScreen';
import { childrenCircles } from '@/domain/circles/children';
import { setMix } from '@/domain/circles/edits';
import { reservedTables } from '@/domain/circles/reservations';
import type { Circle, EventDocument } from '@/domain/event/schema';
import { sortedCircles } from '@/domain/guests/listing';
import { useEdit } from '@/hooks/useEdit';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { CircleSheet } from './CircleSheet';
import { CIRCLE_ICON, circleIcon, describeCircle } from './looks';

/** Children, and circles with a table of their own, are not what "all" means. */
const mixableCircles = ({ circles, tables }: EventDocument): Circle[] =>
  circles.filter(({ id }) => !reservedTables(tables).has(id) && !childrenCircles(circles).has(id));

export function CirclesScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const circles = useMemo(() => sortedCircles(doc.circles, t.language), [doc.circles, t]);
  const edit = useEdit();
  const open = mixableCircles(doc);
  const mix = open.some((circle) => !circle.mix);
  const label = t(mix ? 'circles.all.mix' : 'circles.all.together');
  const done = t(mix ? 'circles.all.mixed' : 'circles.all.gathered', { count: open.length });
  const setAll = (): unknown =>
    edit(label, (now) => mixableCircles(now).reduce((next, { id }) => setMix(next, id, mix), now), done);
  return (
    <RosterScreen
      title={t('circles.title')}
      intro={t('circles.difference')}
      actionOnAll={open.length > 1 ? { label, icon: circleIcon({ mix }), onPress: setAll } : undefined}
      newLabel={t('circles.new')}
      empty={{ icon: CIRCLE_ICON, title: t('circles.emptyTitle'), message: t('circles.difference') }}
      items={circles}
      lookOf={(circle) => ({
        icon: circleIcon(circle),
        tone: 'accent',
        meta: describeCircle(doc, circle, t),
      })}
      renderSheet={(circle, onClose) => <CircleSheet circle={circle} onClose={onClose} />}
    />
  );
}
