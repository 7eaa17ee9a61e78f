import type { Messages } from '../types';

export const backup: Messages<'backup'> = {
  title: 'Copia de seguridad',
  about:
    'Una copia es un archivo con todos tus eventos. También contiene las claves para editar tus listas de regalos compartidas, así que no la compartas.',
  export: 'Exportar una copia',
  import: 'Importar una copia',
  fileName: 'Copia de Plan de mesas %{day}',
  nothingToExport: 'Aún no hay eventos que copiar.',
  exportFailed: 'No se pudo exportar la copia.',
  imported: { one: '%{count} evento importado', other: '%{count} eventos importados' },
  exists: {
    title: '«%{event}» ya existe',
    message:
      'Sustitúyelo por la versión de la copia o conserva ambos. El duplicado no comparte su lista de regalos.',
    replace: 'Sustituir',
    keepBoth: 'Conservar ambos',
  },
  refused: {
    title: 'No se ha importado nada',
    notBackup: 'No es una copia de esta aplicación.',
    cutOff: 'Los datos están incompletos o dañados.',
    newer: 'Se guardó con una versión más reciente. Actualiza la aplicación para abrirlo.',
    empty: 'La copia no contiene eventos.',
    field: 'El valor de %{field} falta o no es válido.',
    overLimit: '%{field} supera su límite de %{limit}.',
    repeatedId: 'En «%{event}», el identificador %{id} se usa dos veces.',
    danglingId: 'En «%{event}», %{id} remite a algo que no existe.',
    badSeat: 'En «%{event}», el asiento del invitado %{id} está incompleto.',
    sharedChair: 'En «%{event}», el invitado %{id} comparte silla con otra persona.',
    badSeparation: 'En «%{event}», la separación %{id} está repetida o nombra dos veces al mismo invitado.',
    badWish: 'En «%{event}», el deseo %{id} nombra dos veces al mismo invitado o no dice de quién es.',
    notText: 'No es texto UTF-8, así que no es una copia de esta aplicación o está dañada.',
  },
};
