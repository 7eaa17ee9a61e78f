import { buildEvent, times } from '@/testing/buildEvent';

import { documentHtml } from '..';
import { settingsInUse } from '../settings';

const FONTS = { serif: 'data:,', italic: 'data:,', sans: 'data:,', bold: 'data:,' };
const printedAt = new Date(2027, 5, 11, 9, 5);

export const html = (doc, document, settings = {}, order = {}) =>
  documentHtml(doc, { ...settingsInUse(null, 'en'), document, ...settings }, FONTS, { printedAt, ...order });
export const pagesOf = (markup) => markup.split('<section>').slice(1);
export const linesOf = (markup) =>
  [...markup.matchAll(/<text [^>]*font-size="([\d.]+)"[^>]*>([^<]+)</g)].map(([, size, text]) => ({
    size: +size,
    text,
  }));
export const textOf = (markup) =>
  linesOf(markup)
    .map(({ text }) => text)
    .join(' ');

export const seat = (tableId, seatIndex) => ({ tableId, seatIndex });

export const dinner = buildEvent({
  event: { name: 'Dinner', date: '2027-06-12' },
  tables: [{ name: 'Table 10' }, { name: 'Table 2' }, { name: 'Garden' }],
  guests: [
    { firstName: 'Ana', ...seat('t1', 0), meal: 'vegan', notes: 'Owes us money', locked: true },
    { firstName: 'Luis', ...seat('t2', 5), meal: 'vegan', status: 'pending' },
    { firstName: 'Mei', ...seat('t2', 1) },
    { firstName: 'Abe', meal: 'kosher' },
    { firstName: 'Ghost', status: 'absent', meal: 'halal', allergies: 'Ghostly' },
  ],
});

/** The same, where guests chose dishes and two have allergies. */
export const plated = {
  ...dinner,
  guests: dinner.guests.map((guest, index) => ({
    ...guest,
    ...[
      { dish: 'Risotto' },
      { dish: 'risotto' },
      { dish: 'Beef', allergies: 'Nuts' },
      { allergies: 'Sesame' },
    ][index],
  })),
};

/** Full rounds of ten in a grid. */
export const banquet = (tables, name = (index) => `Guest${index}x`, across = 8) =>
  buildEvent({
    tables: times(tables, (index) => ({
      seats: 10,
      x: (index % across) * 340,
      y: Math.floor(index / across) * 340,
    })),
    guests: times(tables * 10, (index) => ({
      firstName: name(index),
      ...seat(`t${Math.floor(index / 10) + 1}`, index % 10),
    })),
  });
