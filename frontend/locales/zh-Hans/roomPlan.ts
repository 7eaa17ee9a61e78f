import type { Messages } from '../types';

export const roomPlan: Messages<'roomPlan'> = {
  tableName: '%{number} 号桌',
  element: {
    entrance: '入口',
    stage: '舞台',
    danceFloor: '舞池',
    buffet: '自助餐台',
    bar: '吧台',
    kidsArea: '儿童区',
  },
  pinnedRefusal: '位置已固定，取消固定后才能移动。',
  seatLimit: '每桌可设 1 至 %{limit} 个座位。',
  unit: {
    metres: '%{length} 米',
    feet: '%{length} 英尺',
    centimetres: '%{length} 厘米',
    inches: '%{length} 英寸',
  },
  shape: { label: '形状', round: '圆桌', rect: '长桌', square: '方桌' },
  sides: { label: '座椅摆放', both: '两侧', ends: '两侧及两端', one: '单侧' },
  seats: '座位数',
  addTables: {
    title: '添加餐桌',
    count: '桌数',
    enough: '够所有宾客坐（%{count} 桌）',
    confirm: { other: '添加 %{count} 桌' },
  },
};
