import type { Messages } from '../types';

export const guests: Messages<'guests'> = {
  refused: {
    guestGone: '该宾客已不在名单中。',
    groupGone: '该分组已不存在。',
    groupExists: '已有名为“%{name}”的分组。',
  },
  bulk: {
    tooMany: '一次最多添加 %{limit} 个名字。',
    longLine: '第 %{line} 行太长：名字最多 %{limit} 个字符。请每行只写一个名字。',
  },
};
