import { Fragment, memo, type ReactElement } from 'react';
import { Text as Span, StyleSheet } from 'react-native';

import { Swatch } from '@/components/roomPlan/Swatch';
import { usePlanColours } from '@/components/roomPlan/usePlanColours';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { byId, cachedBy } from '@/domain/event/lookup';
import type { EventDocument, Guest, Table } from '@/domain/event/schema';
import { categoriesAmong, type Category, type Colouring } from '@/domain/floorPlan/colouring';
import { inkOf, PLAIN_LOOK } from '@/domain/floorPlan/drawing/looks';
import { fullName } from '@/domain/guests/names';
import { changesOf } from '@/domain/seating/preview/diff';
import { householdsAt, shortNames } from '@/domain/seating/households';
import { isFirstSeating, type Preview } from '@/domain/seating/preview/preview';
import { findAdvice } from '@/domain/seating/rules';
import { useT } from '@/hooks/useT';
import { radius, size, space, themedStyles, useTheme } from '@/theme';

import { guestNotes, MARKS, marksOf } from './marks';

const MOST_CIRCLES = 3;
/** A longer name may break across lines. */
const LONGEST_UNBROKEN = 24;

const unbroken = (name: string): string =>
  name.length > LONGEST_UNBROKEN ? name : name.replaceAll(' ', '\u00a0');

const strandedIn = cachedBy(
  (doc: EventDocument) =>
    new Set(findAdvice(doc).flatMap((advice) => (advice.kind === 'stranded' ? advice.guest : []))),
);

/** The names to pick out: whom the last choice moved, or else whom the run changes, unless that is everyone. */
const newsIn = cachedBy((preview: Preview): ReadonlySet<string> => {
  const isAllNew = isFirstSeating(preview) || preview.request.options.mode === 'startOver';
  const news = isAllNew ? (preview.choices.at(-1)?.moved ?? []) : [...changesOf(preview).guests];
  return new Set(news.map((guest) => guest.id));
});

export const isCircle = (category: Category): boolean => category.look !== PLAIN_LOOK;

interface TableCardProps {
  preview: Preview;
  table: Table;
  colouring: Colouring;
  onPress: (tableId: string) => void;
}

/** A table with every name at it, a dot before each household. It is one target. */
export const TableCard = memo(function TableCard({
  preview,
  table,
  colouring,
  onPress,
}: TableCardProps): ReactElement {
  const themed = useStyles();
  const t = useT();
  const { action } = useTheme();
  const inks = usePlanColours();
  const { before, after } = preview;
  const households = householdsAt(after, table.id);
  const guests = households.flat();
  const circles = categoriesAmong(colouring, guests).filter(({ category }) => isCircle(category));
  const reserved = byId(after.circles).get(table.reservedFor ?? '');
  const named = circles
    .filter(({ category }) => category.key !== reserved?.id)
    .slice(0, reserved ? 0 : MOST_CIRCLES);
  const news = newsIn(preview);

  function nameOf(guest: Guest, name: string, isLast: boolean): ReactElement {
    const marks = marksOf(guest, strandedIn(after).has(guest));
    const text = unbroken(name);
    return (
      <Fragment key={guest.id}>
        {news.has(guest.id) ? <Span style={[styles.news, { color: action }]}>{text}</Span> : text}
        {marks.map((mark) => (
          <Fragment key={mark}>
            {'\u202f'}
            <Icon name={MARKS[mark].icon} tone={MARKS[mark].tone} size={12} />
          </Fragment>
        ))}
        {isLast ? '\u2002 ' : t('common.list.comma')}
      </Fragment>
    );
  }

  const occupancy = t('autoSeat.occupancy', { taken: guests.length, seats: table.seats });
  const spoken = [
    table.name,
    occupancy,
    reserved && t('autoSeat.list.reserved', { circle: reserved.name }),
    ...named.map(({ category }) => category.label),
    ...guests.map((guest) => [fullName(guest), ...guestNotes(guest, t)].join(' ')),
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(table.id)}
      style={themed.card}
    >
      <Row style={styles.head}>
        <Row wrap gap="none" grow style={styles.titles}>
          <Text variant="small" bold>
            {table.name}
          </Text>
          {table.locked && <Icon name="lock-closed" size={12} tone="quiet" />}
          {!byId(before.tables).has(table.id) && (
            <Text variant="meta" tone="accent" bold>
              {t('autoSeat.list.newTable')}
            </Text>
          )}
          {reserved && (
            <Row gap="xs" style={styles.circle}>
              <Icon name="ribbon" size={12} tone="accent" />
              <Text variant="meta" tone="quiet" numberOfLines={1}>
                {reserved.name === table.name ? t('autoSeat.list.isReserved') : reserved.name}
              </Text>
            </Row>
          )}
          {named.map(({ category }) => (
            <Row key={category.key} gap="xs" style={styles.circle}>
              <Swatch look={category.look} size={12} />
              <Text variant="meta" tone="quiet" numberOfLines={1}>
                {category.label}
              </Text>
            </Row>
          ))}
        </Row>
        <Text variant="meta" tone={guests.length > table.seats ? 'danger' : 'quiet'} style={styles.count}>
          {`${t.number(guests.length)}/${t.number(table.seats)}`}
        </Text>
      </Row>
      <Text variant="small" tone={guests.length > 0 ? 'text' : 'quiet'}>
        {guests.length === 0 && t('autoSeat.list.emptyTable')}
        {households.map((household) => (
          <Fragment key={household[0].id}>
            <Span
              style={[
                styles.dot,
                { color: inkOf(colouring.categoryOf(household[0])?.look ?? PLAIN_LOOK, inks) },
              ]}
            >
              {'•\u00a0'}
            </Span>
            {shortNames(household).map((name, index) =>
              nameOf(household[index], name, index === household.length - 1),
            )}
          </Fragment>
        ))}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start' },
  titles: { columnGap: 10 },
  circle: { flexShrink: 1 },
  count: { flexShrink: 0, paddingTop: 1 },
  news: { fontWeight: '600' },
  dot: { fontWeight: '700' },
});

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 2,
    minHeight: size.touch,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
