import type { Messages } from '../types';

export const circles: Messages<'circles'> = {
  given: { headTable: '主桌', childrensTable: '儿童桌', children: '儿童' },
  refused: {
    aboutOneself: '座位意愿需要两位不同的宾客。',
    gone: '相关内容已被删除。',
    exists: '已有名为“%{name}”的圈子。',
  },
};
