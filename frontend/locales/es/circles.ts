import type { Messages } from '../types';

export const circles: Messages<'circles'> = {
  given: { headTable: 'Mesa presidencial', childrensTable: 'Mesa infantil', children: 'Niños' },
  refused: {
    aboutOneself: 'Un deseo se refiere a dos invitados distintos.',
    gone: 'Se ha eliminado algo a lo que esto se refiere.',
    exists: 'Ya hay un círculo llamado «%{name}».',
  },
};
