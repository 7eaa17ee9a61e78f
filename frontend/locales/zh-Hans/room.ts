import type { Messages } from '../types';

export const room: Messages<'room'> = {
  element: {
    entrance: '入口',
    stage: '舞台',
    danceFloor: '舞池',
    buffet: '自助餐台',
    bar: '吧台',
    kidsArea: '儿童区',
    pillar: '柱子',
    roundItem: '圆形物件',
    rectItem: '矩形物件',
  },
  shape: {
    label: '形状',
    round: '圆桌',
    rect: '长桌',
    square: '方桌',
    L: 'L 形',
    T: 'T 形',
    U: 'U 形',
    E: 'E 形',
  },
  sides: { label: '座椅摆放', both: '两侧', ends: '两侧及两端', one: '单侧', outside: '仅外侧' },
  seatLimit: '这种形状的桌子可设 1 至 %{limit} 个座位。',
  sizeField: { metric: '%{side}（厘米）', imperial: '%{side}（英寸）' },
  place: { x: '中心距左侧', y: '中心距顶部', rotation: '旋转（°）' },
  fewerSeats: {
    title: '将%{name}改为 %{seats}？',
    choose: '请选择离开这一桌的宾客。',
    parts: '这会把%{leaving}与%{staying}分开。',
    crossing: { other: '%{names}将换到桌子的另一侧。' },
    confirm: '更改座位数',
  },
};
