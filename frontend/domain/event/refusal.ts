import type { MessageKey, MessageValues, Translate } from '@/locales';

/** Thrown when input cannot be accepted. It carries the reason, to be shown in the reader's language. */
export class Refusal<Key extends MessageKey = MessageKey> extends Error {
  readonly explain: (t: Translate) => string;

  constructor(
    readonly key: Key,
    ...values: MessageValues<Key>
  ) {
    super(key);
    this.explain = (t) => t(key, ...values);
  }
}
