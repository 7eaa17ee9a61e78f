import type { Messages } from '../types';

export const rules: Messages<'rules'> = {
  overfull: { other: '%{table}超员 %{count} 人' },
  noChair: { other: '%{table}有 %{count} 位宾客没有椅子' },
  separation: '%{names}应分桌，却同在%{table}',
  outsider: { other: '%{names}坐在为“%{circle}”预留的%{table}' },
  unseated: '%{name}没有座位',
  split: '“%{group}”被拆开了',
  sameTable: '%{a}和%{b}不在同一桌',
  beside: '%{a}没有坐在%{b}旁边',
  notBeside: '%{a}离%{b}太近',
  near: { other: '%{names}离%{place}太远' },
  far: { other: '%{names}离%{place}太近' },
  reservation: { other: '%{names}没有坐在为“%{circle}”预留的桌' },
  child: '%{name}所在的%{table}没有同组的大人',
  stranded: '%{name}在%{table}没有认识的人',
  strandedNearby: '%{name}在%{table}的座位附近没有认识的人',
  thin: { other: '%{table}有 %{seats} 个座位，却只坐了 %{count} 人' },
};
