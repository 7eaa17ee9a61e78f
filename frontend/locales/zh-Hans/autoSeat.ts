import type { Messages } from '../types';

export const autoSeat: Messages<'autoSeat'> = {
  flaw: {
    unseatedGuest: '%{name}没有座位',
    unseated: { other: '%{count} 位宾客没有座位' },
    split: '“%{group}”被拆开了',
    overfull: { other: '%{table}超员 %{count} 人' },
    sharing: '%{names}应分桌，却同在%{table}',
  },
  hold: {
    guestLock: { other: '%{names}的座位已锁定在%{tables}。' },
    tableLock: { other: '%{tables}已锁定。' },
    scope: { other: '%{tables}不在所选范围内。' },
    choice: '你为%{names}选择了%{tables}。',
    mode: { other: '%{names}已坐在%{tables}，而此模式不会移动任何人。' },
  },
  cause: {
    short: {
      all: { other: '还需要 %{count} 个座位。' },
      scope: { other: '所选的桌还差 %{count} 个座位。%{tables}仍有空位。' },
      tableLock: { other: '还需要 %{count} 个座位。%{tables}有空位，但已锁定。' },
    },
    hasRoom: '%{table}坐得下%{names}。',
    roomClosed: {
      scope: { other: '%{tables}有空位，但不在所选范围内。' },
      tableLock: { other: '%{tables}有空位，但已锁定。' },
    },
    separatedGuest: '每张有空位的桌上都有需要与%{name}分桌的人。',
    separatedParty: '坐得下这 %{size} 人的桌上都有需要与他们分桌的人。',
    noSeat: '其他桌都没有空位。',
    noRoom: '没有哪张桌还能同时坐下这 %{size} 人。',
    feud: '%{names}同属此组，但不能同桌。',
    tooLarge: '“%{group}”有 %{size} 人，而最大的桌只能坐 %{largest} 人。',
    anchored: '%{table}无法再安排该组的其他人。',
    keptOut: '你选择了不为%{names}安排座位。',
  },
};
