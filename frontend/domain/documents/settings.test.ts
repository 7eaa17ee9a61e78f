import { exportSettingsSchema, settingsInUse, withChoice } from './settings';

test('settings with only the four fields of the first data model keep them, wherever they are opened', () => {
  const stored = { paper: 'A4', orientation: 'landscape', language: 'fr', theme: 2 };
  expect(settingsInUse(exportSettingsSchema.parse(stored), 'es', 'US')).toEqual({
    ...stored,
    document: 'floorPlan',
    mealOnCards: false,
    planLayout: 'oneSheet',
    mealsOnPlan: false,
    notesOnList: false,
  });
});

test('the paper follows the region, and the language the app, until each is picked', () => {
  expect(['US', 'MX', 'FR', null].map((region) => settingsInUse(null, 'en', region).paper)).toEqual([
    'Letter',
    'Letter',
    'A4',
    'A4',
  ]);
  const stored = withChoice(null, { paper: 'A3' });
  expect(settingsInUse(stored, 'es', 'US')).toMatchObject({ paper: 'A3', language: 'es' });
  expect(settingsInUse(withChoice(stored, { language: 'fr' }), 'es')).toMatchObject({
    paper: 'A3',
    language: 'fr',
  });
});
