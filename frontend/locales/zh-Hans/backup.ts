import type { Messages } from '../types';

export const backup: Messages<'backup'> = {
  title: '备份',
  about: '备份是包含你所有活动的一个文件，其中还有用于编辑已分享礼物清单的密钥，请妥善保管。',
  export: '导出备份',
  import: '导入备份',
  fileName: '座位规划备份 %{day}',
  nothingToExport: '还没有可备份的活动。',
  exportFailed: '无法导出备份。',
  imported: { other: '已导入 %{count} 个活动' },
  exists: {
    title: '“%{event}”已存在',
    message: '可以用备份中的版本替换，或两者都保留。保留的副本不会分享礼物清单。',
    replace: '替换',
    keepBoth: '保留两者',
  },
  refused: {
    title: '未导入任何内容',
    notBackup: '这不是本应用的备份。',
    cutOff: '数据不完整或已损坏。',
    newer: '此数据由更新版本的应用保存，请更新应用后再打开。',
    empty: '备份中没有活动。',
    field: '%{field} 的值缺失或无效。',
    overLimit: '%{field} 超过了 %{limit} 的上限。',
    repeatedId: '“%{event}”中的编号 %{id} 重复。',
    danglingId: '“%{event}”中的 %{id} 指向不存在的内容。',
    badSeat: '“%{event}”中宾客 %{id} 的座位信息不完整。',
    sharedChair: '“%{event}”中宾客 %{id} 与他人占用同一座位。',
    badSeparation: '“%{event}”中的分桌规则 %{id} 重复或两次指向同一位宾客。',
    badWish: '“%{event}”中的座位意愿 %{id} 两次指向同一位宾客，或未说明属于谁。',
    notText: '这不是 UTF-8 文本，因此不是本应用的备份，或文件已损坏。',
  },
};
