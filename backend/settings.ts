import { homedir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

export interface Settings {
  port: number;
  /** Every interface when left out. */
  host?: string;
  databasePath: string;
  /** What links start with. When left out, the address at which the app reached the server. */
  publicUrl?: string;
  trustProxy?: boolean;
  /** What one address may add in a day. */
  dailyBytes?: number;
  /** The size past which the database takes no new data. */
  databaseBytes?: number;
}

export const DEFAULT_PORT = 8787;
export const DEFAULT_DAILY_BYTES = 20e6;
export const DEFAULT_DATABASE_BYTES = 1e9;

const PORT_RULE = 'must be a number from 0 to 65535';
const URL_RULE = 'must be an address such as https://gifts.example.org';
const SIZE_RULE = 'must be a number of megabytes above 0';

const megabytes = z.coerce
  .number(SIZE_RULE)
  .positive(SIZE_RULE)
  .transform((size) => size * 1e6)
  .optional();

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(DEFAULT_PORT),
  HOST: z.string().optional(),
  DATABASE_PATH: z.string().default(join(homedir(), '.seating-planner', 'gifts.sqlite')),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: URL_RULE })
    .regex(/^[^?#]+$/, URL_RULE)
    .optional(),
  TRUST_PROXY: z.stringbool('must be true or false').default(false),
  DAILY_MB: megabytes,
  DATABASE_MB: megabytes,
});

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (!data) throw new Error(`${String(error.issues[0].path[0])} ${error.issues[0].message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    databasePath: data.DATABASE_PATH,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: data.TRUST_PROXY,
    dailyBytes: data.DAILY_MB,
    databaseBytes: data.DATABASE_MB,
  };
}
