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
};
