import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';

import { readStoredEvent, writeStoredEvent } from '../event/backup';
import { nextStep } from '../event/nextStep';
import { countGuests } from '../guests/counts';
import { solve } from '../seating/solver';
import { sampleWedding } from './sampleWedding';

test.each(LANGUAGES)('the sample in %s is a valid event that is ready for Auto-seat', (language) => {
  const doc = sampleWedding(translator(language));
  expect(readStoredEvent(writeStoredEvent(doc))).toEqual(doc);
  expect(doc.guests).toHaveLength(120);
  expect(countGuests(doc).seated).toBe(0);
  expect(nextStep(doc)).toBe('autoSeat');
});

test('everyone in the sample can be seated with no group split', () => {
  const { score } = solve(sampleWedding(translator('en')), { mode: 'fewestChanges', seed: 1 });
  expect(score).toMatchObject({ unseated: 0, harm: 0 });
});
