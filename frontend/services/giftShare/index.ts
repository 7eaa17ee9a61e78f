import type { GiftShareApi } from './api';
import { createHttpApi } from './httpApi';
import { findServerAddress } from './serverAddress';

export type { FailureCode, GiftShareApi, Outcome } from './api';

/** The build's server, or why it has none. */
export type GiftServer =
  | { api: GiftShareApi; url: string; lacking: null }
  | { api: null; url: null; lacking: 'noServer' | 'badAddress' };

const address = findServerAddress();

export const giftServer: GiftServer =
  'url' in address
    ? { api: createHttpApi(address.url), url: address.url, lacking: null }
    : { api: null, url: null, lacking: address.lacking };
