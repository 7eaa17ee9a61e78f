import { type ReactElement, useMemo } from 'react';

import { RosterScreen } from '@/components/guests/roster/RosterScreen';
import { sortedCircles } from '@/domain/guests/listing';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { CircleSheet } from './CircleSheet';
import { CIRCLE_ICON, circleIcon, describeCircle } from './looks';

export function CirclesScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const circles = useMemo(() => sortedCircles(doc.circles, t.language), [doc.circles, t]);
  return (
    <RosterScreen
      title={t('circles.title')}
      intro={t('circles.difference')}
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
