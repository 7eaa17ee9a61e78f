import type { Messages } from '../types';

export const csvImport: Messages<'csvImport'> = {
  title: 'Importer un CSV',
  intro: {
    title: 'Reprenez votre tableur',
    message:
      'Enregistrez-le au format CSV UTF-8, un invité par ligne. Vous le vérifierez ici avant tout changement.',
  },
  choose: 'Choisir un fichier',
  chooseAnother: 'Choisir un autre fichier',
  cannotImport: 'Impossible d’importer ce fichier',
  hasHeader: 'La première ligne est un en-tête',
  headerRow: 'L’en-tête est à la ligne %{row}. Ce qui précède est ignoré.',
  columns: 'Colonnes',
  column: 'Colonne %{number}',
  fullName: 'Nom complet',
  ignore: 'Ignorer',
  words: {
    title: 'Mots à préciser',
    status: 'Le statut « %{value} » signifie',
    meal: 'Le repas « %{value} » signifie',
    skip: 'Ignorer ces lignes',
  },
  preview: 'Aperçu',
  previewOf: '%{shown} premières lignes sur %{total}',
  laterChanges: 'Changements plus bas',
  laterErrors: 'Erreurs plus bas',
  row: 'Ligne %{row}',
  outcome: { added: 'Nouveau', updated: 'Mis à jour', unchanged: 'Inchangé', error: 'Erreur' },
  count: {
    added: { one: '%{count} nouveau', other: '%{count} nouveaux' },
    updated: { one: '%{count} mis à jour', other: '%{count} mis à jour' },
    unchanged: { one: '%{count} inchangé', other: '%{count} inchangés' },
    errors: { one: '%{count} ligne en erreur est ignorée', other: '%{count} lignes en erreur sont ignorées' },
  },
  confirm: { one: 'Importer %{count} invité', other: 'Importer %{count} invités' },
  nothing: 'Rien à importer',
  done: 'Import : %{added}, %{updated}',
  fault: {
    noFirstName: 'Prénom manquant.',
    status: 'Statut inconnu : « %{value} ».',
    meal: 'Repas inconnu : « %{value} ».',
    extraCells:
      'Plus de cellules que dans l’en-tête. Mettez entre guillemets le texte qui contient le séparateur, ou associez la colonne en trop.',
    title: 'Cela ressemble à un titre. Si c’est un invité, descendez-le parmi les autres.',
  },
  refused: {
    notUtf8:
      'Ce fichier n’est pas du texte UTF-8. Ouvrez-le dans votre tableur et enregistrez-le au format CSV UTF-8.',
    workbook:
      'Ceci est un classeur, pas un fichier CSV. Ouvrez-le dans votre tableur et enregistrez-le au format CSV UTF-8.',
    tooBig:
      'Ce fichier dépasse la limite de %{limit} Mo. Ne gardez que les lignes et colonnes des invités, et enregistrez-le au format CSV UTF-8.',
    tooManyRows: 'Un import compte %{limit} lignes au plus. Scindez le fichier et importez chaque partie.',
    tooManyColumns:
      'Ce fichier a plus de %{limit} colonnes. Ne gardez que celles qui concernent vos invités, un invité par ligne.',
    empty: 'Ce fichier ne contient aucun invité. Vérifiez que vous avez enregistré la bonne feuille.',
    openQuote:
      'Un guillemet de la ligne %{row} n’est jamais refermé. Fermez-le ou supprimez-le, puis réenregistrez le fichier.',
    noNameColumn:
      'Aucune colonne ne contient les prénoms. Associez-en une à Prénom ou à Nom complet, ou donnez-lui cet en-tête.',
  },
  unnamed: { first: 'Invité de %{host}', further: 'Invité %{number} de %{host}' },
  nowAbsent: 'Désormais absents : %{names}',
};
