import { Fragment, memo, type ReactElement } from 'react';
import { Text as Span } from 'react-native';

import { Swatch } from '@/components/roomPlan/Swatch';
import { usePlanColours } from '@/components/roomPlan/usePlanColours';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { isSameData } from '@/domain/event/history';
import { categoriesAmong, type Category, type Colouring } from '@/domain/floorPlan/colouring';
import { inkOf, PLAIN_LOOK } from '@/domain/floorPlan/drawing/looks';
import { fullName } from '@/domain/guests/names';
import { useT } from '@/hooks/useT';
import type { Translate } from '@/locales';
import { radius, size, space, themedStyles } from '@/theme';

import type { CardContent, CardName } from './cardContent';
import { guestNotes, MARKS } from './marks';

const MOST_CIRCLES = 3;
/** A longer name or couple may break across lines. */
const LONGEST_UNBROKEN = 34;

/** Chinese may break between any two characters, unless a word joiner stands there. */
const BETWEEN_IDEOGRAPHS = /\p{Script=Han}(?=\p{Script=Han})/gu;

const unbroken = (name: string): string =>
  name.length > LONGEST_UNBROKEN
    ? name
    : name.replaceAll(' ', '\u00a0').replace(BETWEEN_IDEOGRAPHS, '$&\u2060');

/** "Kofi, Abena & Yaw Mensah". A couple stays on one line where it fits. */
function separator(household: readonly CardName[], index: number, t: Translate): string {
  if (index < household.length - 1) return t('common.list.comma');
  const fits =
    household.length === 2 && household[0].name.length + household[1].name.length < LONGEST_UNBROKEN - 6;
  return fits ? unbroken(t('autoSeat.list.and')) : t('autoSeat.list.and');
}

export const isCircle = (category: Category): boolean => category.look !== PLAIN_LOOK;

/** Every name as running text, with a dot in its circle's colour before each household. */
function Names({ households, colouring }: { households: CardName[][]; colouring: Colouring }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const inks = usePlanColours();
  const nameOf = (
    { guest, name, marks, isNews }: CardName,
    index: number,
    household: CardName[],
  ): ReactElement => (
    <Fragment key={guest.id}>
      {index > 0 && separator(household, index, t)}
      {isNews ? <Span style={styles.news}>{unbroken(name)}</Span> : unbroken(name)}
      {marks.map((mark) => (
        <Fragment key={mark}>
          {'\u202f'}
          <Icon name={MARKS[mark].icon} tone={MARKS[mark].tone} size={12} />
        </Fragment>
      ))}
    </Fragment>
  );
  return (
    <Text variant="small" tone={households.length > 0 ? 'text' : 'quiet'}>
      {households.length === 0 && t('autoSeat.list.emptyTable')}
      {households.map((household, index) => {
        const [{ guest }] = household;
        const color = inkOf(colouring.categoryOf(guest)?.look ?? PLAIN_LOOK, inks);
        return (
          <Fragment key={guest.id}>
            {index > 0 && '\u00a0 '}
            <Span style={[styles.dot, { color }]}>{'●\u00a0'}</Span>
            {household.map(nameOf)}
          </Fragment>
        );
      })}
    </Text>
  );
}

interface TableCardProps {
  content: CardContent;
  colouring: Colouring;
  onPress: (tableId: string) => void;
}

function Card({ content, colouring, onPress }: TableCardProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { table, isNew, reservedFor, households } = content;
  const guests = households.flat().map(({ guest }) => guest);
  const circles = categoriesAmong(colouring, reservedFor === null ? guests : [])
    .map(({ category }) => category)
    .filter(isCircle);
  const named = circles.slice(0, circles.length > MOST_CIRCLES ? MOST_CIRCLES - 1 : undefined);
  const spoken = [
    table.name,
    t('autoSeat.occupancy', { taken: guests.length, seats: table.seats }),
    ...(reservedFor === null ? [] : [t('autoSeat.list.reserved', { circle: reservedFor })]),
    ...named.map(({ label }) => label),
    ...guests.map((guest) => [fullName(guest), ...guestNotes(guest, t)].join(' ')),
  ];
  return (
    <Touchable label={spoken.join(', ')} onPress={() => onPress(table.id)} style={styles.card}>
      <Row style={styles.head}>
        <Row wrap gap="none" grow style={styles.titles}>
          <Text variant="small" bold>
            {table.name}
          </Text>
          {table.locked && <Icon name="lock-closed" size={12} tone="quiet" />}
          {isNew && (
            <Text variant="meta" tone="accent" bold>
              {t('autoSeat.list.newTable')}
            </Text>
          )}
          {reservedFor !== null && (
            <Row gap="xs" style={styles.circle}>
              <Icon name="ribbon" size={12} tone="accent" />
              <Text variant="meta" tone="quiet" numberOfLines={1}>
                {reservedFor === table.name ? t('autoSeat.list.isReserved') : reservedFor}
              </Text>
            </Row>
          )}
          {named.map(({ key, look, label }) => (
            <Row key={key} gap="xs" style={styles.circle}>
              <Swatch look={look} size={12} />
              <Text variant="meta" tone="quiet" numberOfLines={1}>
                {label}
              </Text>
            </Row>
          ))}
          {circles.length > named.length && (
            <Text variant="meta" tone="quiet">
              {`+${t.number(circles.length - named.length)}`}
            </Text>
          )}
        </Row>
        <Text variant="meta" tone={guests.length > table.seats ? 'danger' : 'quiet'} style={styles.count}>
          {`${t.number(guests.length)}/${t.number(table.seats)}`}
        </Text>
      </Row>
      <Names households={households} colouring={colouring} />
    </Touchable>
  );
}

/** A table with every name at it, as one target. */
export const TableCard = memo(
  Card,
  (a, b) => a.colouring === b.colouring && a.onPress === b.onPress && isSameData(a.content, b.content),
);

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
  head: { alignItems: 'flex-start' },
  titles: { columnGap: 10 },
  circle: { flexShrink: 1 },
  count: { flexShrink: 0, paddingTop: 1 },
  news: { fontWeight: '600', color: colors.action },
  dot: { fontSize: 12 },
}));
