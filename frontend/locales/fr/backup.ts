import type { Messages } from '../types';

export const backup: Messages<'backup'> = {
  title: 'Sauvegarde',
  about:
    'Une sauvegarde réunit tous vos événements dans un fichier. Elle contient aussi les clés de modification de vos listes de cadeaux partagées : gardez-la pour vous.',
  export: 'Exporter une sauvegarde',
  import: 'Importer une sauvegarde',
  fileName: 'Sauvegarde Plan de table %{day}',
  nothingToExport: 'Aucun événement à sauvegarder pour l’instant.',
  exportFailed: 'La sauvegarde n’a pas pu être exportée.',
  imported: { one: '%{count} événement importé', other: '%{count} événements importés' },
  exists: {
    title: '« %{event} » existe déjà',
    message:
      'Remplacez-le par la version de la sauvegarde, ou gardez les deux. La copie ne partage pas sa liste de cadeaux.',
    replace: 'Remplacer',
    keepBoth: 'Garder les deux',
  },
  refused: {
    title: 'Rien n’a été importé',
    notBackup: 'Ce n’est pas une sauvegarde de cette application.',
    cutOff: 'Les données sont tronquées ou abîmées.',
    newer: 'Ces données viennent d’une version plus récente. Mettez l’application à jour pour les ouvrir.',
    empty: 'La sauvegarde ne contient aucun événement.',
    field: 'La valeur de %{field} est absente ou incorrecte.',
    overLimit: '%{field} dépasse sa limite de %{limit}.',
    repeatedId: 'Dans « %{event} », l’identifiant %{id} sert deux fois.',
    danglingId: 'Dans « %{event} », %{id} renvoie à un élément inexistant.',
    badSeat: 'Dans « %{event} », la place de l’invité %{id} est incomplète.',
    sharedChair: 'Dans « %{event} », l’invité %{id} partage sa chaise avec quelqu’un.',
    badSeparation: 'Dans « %{event} », la séparation %{id} est en double ou cite deux fois le même invité.',
    badWish:
      'Dans « %{event} », le souhait %{id} cite deux fois le même invité ou ne dit pas qui il concerne.',
    notText:
      'Ce n’est pas du texte UTF-8 : ce n’est pas une sauvegarde de cette application, ou elle est abîmée.',
  },
};
