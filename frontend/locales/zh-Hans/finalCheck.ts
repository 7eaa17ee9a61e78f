import type { Messages } from '../types';

export const finalCheck: Messages<'finalCheck'> = {
  count: { other: '%{count} 个问题待处理' },
  clean: {
    title: '未发现问题',
    message: '人人有座，分桌规则均已满足，各组都坐在一起。',
    noGuests: '还没有需要安排的宾客。',
    addGuests: '添加宾客',
    export: '打印或导出',
  },
  title: { noChair: { other: '%{table}有 %{count} 位宾客没有椅子' } },
  explain: {
    confirmed: '%{name}已确认出席，需要安排座位。',
    pending: '%{name}尚未回复，可能需要座位。',
    overfull: { other: '这桌有 %{guests}、%{seats}。%{names}没有椅子。' },
    separation: '你已设置他们不坐同一桌。',
    part: { other: '%{names}在%{table}。' },
    moreParts: { other: '其余的人分在另外 %{count} 桌。' },
    waiting: { other: '%{names}没有座位。' },
  },
  fix: '修复',
  seatAll: '全部安排',
  showEach: '逐个显示',
  hideEach: '收起列表',
  working: '正在寻找座位…',
  stillWaiting: { other: '仍有 %{count} 位宾客无法安排。' },
  stale: '活动内容已有变化，未作任何调整。请重试。',
  did: {
    tables: '已添加%{tables}。',
    chairs: { other: '已为%{table}加 %{count} 把椅子。' },
    unlocked: '已解锁%{names}。',
  },
};
