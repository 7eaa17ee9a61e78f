import type { Messages } from '../types';

export const guests: Messages<'guests'> = {
  refused: {
    guestGone: '该宾客已不在名单中。',
    groupGone: '该分组已不存在。',
    groupExists: '已有名为“%{name}”的分组。',
  },
};
