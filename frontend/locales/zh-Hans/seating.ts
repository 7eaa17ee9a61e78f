import type { Messages } from '../types';

export const seating: Messages<'seating'> = {
  refusal: {
    tableGone: '该桌已不存在。',
    absent: '缺席的宾客不安排座位。',
    tooSmall: { other: '%{table}还差 %{count} 个座位。' },
  },
};
