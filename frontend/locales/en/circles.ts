export const circles = {
  given: { headTable: 'Head table', childrensTable: 'Children’s table', children: 'Children' },
  refused: {
    aboutOneself: 'A wish is about two different guests.',
    gone: 'Something that this refers to has been deleted.',
    exists: 'There is already a circle named “%{name}”.',
  },
} as const;
