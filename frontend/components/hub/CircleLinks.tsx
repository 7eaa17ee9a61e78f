import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CIRCLE_ICON } from '@/components/circles/looks';
import { Button, Row } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { offersCircles } from '@/domain/circles/relevance';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

/** The ways to say who sits with whom. A family dinner is spared them. */
export function CircleLinks(): ReactElement | null {
  const t = useT();
  const doc = useEvent();
  if (!offersCircles(doc)) return null;
  const links = [
    { screen: 'guests/circles', icon: CIRCLE_ICON, label: t('circles.title') },
    { screen: 'wishes', icon: 'heart-outline', label: t('circles.wishes.title') },
  ] as const;
  return (
    <Row wrap>
      {links.map(({ screen, ...link }) => (
        <Button
          key={screen}
          {...link}
          grow
          compact
          onPress={() => router.push(eventRoute(doc.event.id, screen))}
        />
      ))}
    </Row>
  );
}
