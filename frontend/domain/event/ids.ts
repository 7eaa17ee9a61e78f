import { customAlphabet } from 'nanoid/non-secure';

const randomId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ', 10);

/** Short, because an event repeats its ids thousands of times and must fit in one stored value. */
export const newId = (): string => randomId();
