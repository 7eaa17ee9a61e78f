import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';

import { readStoredEvent, writeStoredEvent } from '../event/backup';
import { withGivenNames } from '../event/givenNames';
import { nextStep } from '../event/nextStep';
import { findAdvice, findIssues } from '../seating/rules';
import { applySeats, solve } from '../seating/solver';
import { findObstacles } from '../wishes/obstacles';
import { sampleWedding } from './sampleWedding';

test.each(LANGUAGES)('the sample in %s is a valid event that is ready for Auto-seat', (language) => {
  const doc = sampleWedding(translator(language));
  expect(readStoredEvent(writeStoredEvent(doc))).toEqual(doc);
  expect(doc.guests).toHaveLength(120);
  expect(doc.guests.filter(({ tableId }) => tableId)).toMatchObject([
    { firstName: 'Ana', seatIndex: 2, locked: true },
    { firstName: 'Noah', seatIndex: 3, locked: true },
  ]);
  expect(findObstacles(doc).size).toBe(0);
  expect(nextStep(doc)).toBe('autoSeat');
});

test('Auto-seat seats everyone in the sample, meets every wish, and leaves nothing to advise', () => {
  const doc = sampleWedding(translator('en'));
  const seated = applySeats(doc, solve(doc, { mode: 'fewestChanges', seed: 1 }).seats);
  expect([...findIssues(seated), ...findAdvice(seated)]).toEqual([]);
});

test('its tables and circles follow the language', () => {
  const names = ({ tables, circles }) => [...tables, ...circles].map(({ name }) => name);
  const spanish = translator('es');
  expect(names(withGivenNames(sampleWedding(translator('en')), spanish))).toEqual(
    names(sampleWedding(spanish)),
  );
});
