import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeBackup } from '@/domain/event/backup';
import { buildEvent } from '@/testing/buildEvent';

const folder = mkdtempSync(join(tmpdir(), 'seat-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

it.each([[[]], [['--jitless']]])('prints a JSON line a file and explains a bad file, given %j', (flags) => {
  const [good, bad] = ['good.json', 'bad.json'].map((name) => join(folder, name));
  const guests = [{ tableId: 't1', seatIndex: 0, locked: true }, {}, { status: 'absent' }];
  writeFileSync(good, writeBackup([buildEvent({ guests, tables: [{ seats: 2 }] })]));
  writeFileSync(bad, 'Ana,Ruiz');

  const run = spawnSync('npm', ['run', '-s', 'seat', '--', ...flags, bad, good], { encoding: 'utf8' });
  expect(JSON.parse(run.stdout)).toEqual({
    file: good,
    ms: expect.any(Number),
    seats: { g1: ['t1', 0], g2: ['t1', 1] },
  });
  expect(run.stderr).toMatch(/bad\.json: .*backup/);
  expect(run.status).toBe(1);
});
