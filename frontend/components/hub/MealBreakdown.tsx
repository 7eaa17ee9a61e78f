import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Chip, Row, Text } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { MEALS } from '@/domain/event/schema';
import { countGuests } from '@/domain/guests/counts';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

export function MealBreakdown(): ReactElement | null {
  const t = useT();
  const doc = useEvent();
  const { meals, attending } = countGuests(doc);
  if (attending === 0) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" tone="quiet">
        {t('events.hub.meals')}
      </Text>
      <Row wrap gap="none" style={styles.meals}>
        {MEALS.filter((meal) => meals[meal] > 0).map((meal) => (
          <Chip
            key={meal}
            label={`${t(`common.meal.${meal}`)} · ${t.number(meals[meal])}`}
            onPress={() => router.push(eventRoute(doc.event.id, 'guests', { meal }))}
          />
        ))}
      </Row>
      <Row>
        <Button
          variant="link"
          compact
          icon="restaurant-outline"
          label={t('events.hub.dietList')}
          onPress={() => router.push(eventRoute(doc.event.id, 'exports', { document: 'meals' }))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  meals: { columnGap: space.sm },
});
