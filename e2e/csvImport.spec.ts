import { buildEvent, times } from '@/testing/buildEvent';

import {
  button,
  choose,
  dialog,
  expect,
  field,
  openEvent,
  pickFile,
  seriousFindings,
  storedEvent,
  test,
} from './support';

async function openFile(page, content, doc = buildEvent()) {
  await openEvent(page, doc, 'guests');
  await button(page, 'Import CSV').click();
  await pickFile(page, () => button(page, 'Choose a file').click(), 'guests.csv', content);
}

async function storedGuests(page) {
  const { guests } = await storedEvent(page);
  return guests.map(
    ({ firstName, lastName, status, meal }) => `${firstName}|${lastName ?? ''}|${status}|${meal}`,
  );
}

test('Acceptance 2: a row with no first name is flagged, and the others are imported after mapping', async ({
  page,
}) => {
  await openFile(page, 'Called;Last name;Answer\nAna;Gil;yes\n;Okoro;yes\nTom;Lee;no\n');
  await expect(page.getByRole('alert')).toContainText('No column holds first names');
  await choose(page, 'Called', 'First name');
  await choose(page, 'Answer', 'Status');
  await expect(page.getByText('Row 3 · No first name.')).toBeVisible();
  await button(page, 'Import 2 guests').click();

  await expect(page.getByRole('button', { name: /^Ana Gil, Confirmed/ })).toBeVisible();
  expect(await storedGuests(page)).toEqual(['Ana|Gil|confirmed|standard', 'Tom|Lee|absent|standard']);
  await button(page, 'Undo').first().click();
  await expect.poll(() => storedGuests(page)).toEqual([]);
});

test('errors past the preview are listed, and an unknown word is explained once', async ({ page }) => {
  const lines = times(30, (index) => `Tom ${index},${index > 27 ? 'Beef' : ''}`);
  await page.setViewportSize({ width: 390, height: 2200 });
  await openFile(page, ['Name,Meal', ...lines].join('\r\n'));
  await expect(page.getByText('Row 31 · Unknown meal “Beef”.')).toBeVisible();
  await expect(page.getByText(/^Row \d+/)).toHaveCount(22);
  await choose(page, 'Meal “Beef” means', 'Standard');
  await expect(page.getByText(/Unknown meal/)).toHaveCount(0);
  await button(page, 'Import 30 guests').click();
  await expect.poll(() => storedGuests(page)).toHaveLength(30);
});

test('the switch says whether the first row is a header', async ({ page }) => {
  await openFile(page, 'Vorname,Nachname\nJan,Beck');
  await expect(button(page, 'Import 2 guests')).toBeVisible();
  await page.getByRole('switch', { name: 'The first row is a header' }).click();
  await button(page, 'Import 1 guest').click();
  await expect.poll(() => storedGuests(page)).toEqual(['Jan|Beck|pending|standard']);
});

test('an updated list doubles nobody, and asks before it frees a locked seat', async ({ page }) => {
  const guests = [{ firstName: 'Zoé', tableId: 't1', seatIndex: 0, locked: true }, { firstName: 'Tom' }];
  await openFile(page, 'Name,RSVP\nZOE,Regret\nTom,\nTom,maybe', buildEvent({ tables: [{}], guests }));
  await expect(page.getByText('1 new · 1 updated · 1 unchanged')).toBeVisible();
  await button(page, 'Apply 2 changes').click();
  await button(dialog(page), 'Mark absent').click();

  await expect(page.getByRole('button', { name: /^Tom,.*Duplicate/ })).toHaveCount(2);
  expect(await storedGuests(page)).toEqual([
    'Zoé||absent|standard',
    'Tom||confirmed|standard',
    'Tom||pending|standard',
  ]);
});

test('a file that cannot be read gets its cause and its cure', async ({ page }) => {
  await openFile(page, Buffer.from('Prénom\nZoé', 'latin1'));
  await expect(page.getByText(/not UTF-8 text.*save it as CSV UTF-8/)).toBeVisible();
  for (const [content, message] of [
    ['PK\x03\x04', /is a workbook.*save it as CSV UTF-8/],
    ['Tom\n'.repeat(2001), /2,000 rows at most. Split the file/],
    ['a'.repeat(5_000_001), /limit of 5 MB. Keep only/],
  ]) {
    await pickFile(page, () => button(page, 'Choose another file').click(), 'guests.csv', content);
    await expect(page.getByText(message)).toBeVisible();
  }
  expect(await storedGuests(page)).toEqual([]);
});

test('a changed reply far down an updated list is named before it is imported', async ({ page }) => {
  const guests = times(30, (n) => ({ firstName: `Guest${n}`, status: n === 27 ? 'absent' : 'confirmed' }));
  const rows = guests.map(({ firstName }) => `${firstName},confirmed`);
  await openFile(page, ['Name,Status', ...rows].join('\n'), buildEvent({ guests }));
  await expect(page.getByText('0 new · 1 updated · 29 unchanged')).toBeVisible();
  await expect(page.getByText('Status: Absent → Confirmed')).toBeInViewport();
  await expect(page.getByText(/^Row \d+/)).toHaveText(['Row 29']);
  await button(page, 'Check the columns').click();
  await expect(page.getByRole('combobox', { name: 'Status' })).toBeVisible();
});

test('a row of several shows whom it becomes, and its table is announced and made', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  await openFile(page, 'Guest,Email,Table,Meal\nOla and Una Berg +1,o@example.com,Oak,Lamb\nPer Dahl,,,');
  await expect(page.getByText('Left out: Email')).toBeVisible();
  await button(page, 'Keep as a dish').click();
  await expect(page.getByText('1 table will be added')).toBeVisible();
  await expect(page.getByText('Guest of Ola Berg', { exact: true })).toBeVisible();
  await button(page, 'Skip row 3').click();
  await button(page, 'Import 3 guests').click();

  await expect(page.getByText('Imported: 3 new')).toBeVisible();
  const { guests, groups, tables } = await storedEvent(page);
  expect(tables).toMatchObject([{ name: 'Oak' }]);
  const party = { groupId: groups[0].id, tableId: tables[0].id };
  expect(guests).toMatchObject([
    { firstName: 'Ola', dish: 'Lamb', ...party },
    { firstName: 'Una', dish: 'Lamb', ...party },
    { firstName: 'Guest of Ola Berg', ...party },
  ]);
});

test('a second import asks who is who, offers a group, and marks the missing absent', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  const guests = [{ firstName: 'Tom', lastName: 'Baker' }, { firstName: 'Una' }];
  await openFile(page, 'Name,Group,Allergies\nTom,Work,Nuts', buildEvent({ guests }));
  await expect(button(page, 'Answer 1 question first')).toBeDisabled();
  await page.getByRole('radio', { name: 'Yes, Tom Baker' }).click();
  await expect(page.getByRole('checkbox', { name: /Allergies: none → Nuts/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Tom Baker → Tom/ })).not.toBeChecked();
  await page.getByRole('switch', { name: 'Take the file’s groups' }).click();
  await page.getByRole('checkbox', { name: 'Mark Una absent' }).click();
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, 'Apply 2 changes').click();

  await expect(page.getByText('Imported: 2 updated')).toBeVisible();
  const stored = await storedEvent(page);
  expect(stored.guests).toMatchObject([
    { lastName: 'Baker', allergies: 'Nuts', groupId: stored.groups[0].id },
    { status: 'absent' },
  ]);
});

test('Add many reads couples, asks where it is unsure, and changes a split with a tap', async ({ page }) => {
  await openEvent(page, buildEvent(), 'guests');
  await button(page, 'Add many').click();
  await field(page, 'Names, one on each line').fill(
    'Helena Bonham Carter\nTom and Amy Reed\nKofi Mensah, Ama Owusu',
  );
  await page.getByRole('radio', { name: 'Two guests' }).click();
  await button(page, 'Helena Bonham Carter, last name Carter. Change').click();
  await button(page, 'Add 5 guests').click();
  await expect
    .poll(() => storedGuests(page))
    .toEqual(
      ['Helena|Bonham Carter', 'Tom|Reed', 'Amy|Reed', 'Kofi|Mensah', 'Ama|Owusu'].map(
        (name) => `${name}|pending|standard`,
      ),
    );
});

test('an import that cannot be stored is not called done, and Retry stores it', async ({ page }) => {
  await openFile(page, 'Name\nOla Berg');
  const write = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Import 1 guest').click();
  await expect(page.getByText(/not saved yet/).filter({ visible: true })).toBeVisible();
  expect(await storedGuests(page)).toEqual([]);
  await expect(page.getByText(/^Imported/)).toHaveCount(0);

  await write.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await button(page, 'Retry').click();
  await expect.poll(() => storedGuests(page)).toEqual(['Ola|Berg|pending|standard']);
});
