import type { Messages } from '../types';

export const circles: Messages<'circles'> = {
  given: { headTable: 'Table d’honneur', childrensTable: 'Table des enfants', children: 'Enfants' },
  refused: {
    aboutOneself: 'Un souhait concerne deux invités différents.',
    gone: 'Un élément concerné a été supprimé.',
    exists: 'Un cercle s’appelle déjà « %{name} ».',
  },
};
