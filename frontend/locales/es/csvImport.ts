import type { Messages } from '../types';

export const csvImport: Messages<'csvImport'> = {
  title: 'Importar CSV',
  intro: {
    title: 'Trae tu hoja de cálculo',
    message: 'Guárdala como CSV UTF-8, con un invitado por fila. La revisarás aquí antes de que cambie nada.',
  },
  choose: 'Elegir un archivo',
  chooseAnother: 'Elegir otro archivo',
  cannotImport: 'No se puede importar este archivo',
  hasHeader: 'La primera fila es un encabezado',
  headerRow: 'El encabezado es la fila %{row}. Lo anterior se omite.',
  columns: 'Columnas',
  column: 'Columna %{number}',
  fullName: 'Nombre completo',
  ignore: 'Ignorar',
  words: {
    title: 'Palabras por aclarar',
    status: 'El estado «%{value}» significa',
    meal: 'El menú «%{value}» significa',
    skip: 'Omitir estas filas',
  },
  preview: 'Vista previa',
  previewOf: 'Primeras %{shown} filas de %{total}',
  laterChanges: 'Cambios más abajo',
  laterErrors: 'Errores más abajo',
  row: 'Fila %{row}',
  outcome: { added: 'Nuevo', updated: 'Actualizado', unchanged: 'Sin cambios', error: 'Error' },
  count: {
    added: { one: '%{count} nuevo', other: '%{count} nuevos' },
    updated: { one: '%{count} actualizado', other: '%{count} actualizados' },
    unchanged: { one: '%{count} sin cambios', other: '%{count} sin cambios' },
    errors: { one: 'Se omite %{count} fila con error', other: 'Se omiten %{count} filas con errores' },
  },
  confirm: { one: 'Importar %{count} invitado', other: 'Importar %{count} invitados' },
  nothing: 'Nada que importar',
  done: 'Importación: %{added}, %{updated}',
  fault: {
    noFirstName: 'Falta el nombre.',
    status: 'Estado desconocido: «%{value}».',
    meal: 'Menú desconocido: «%{value}».',
    extraCells:
      'Hay más celdas que en el encabezado. Pon entre comillas el texto que contiene el separador o asigna la columna sobrante.',
    title: 'Parece un título. Si es un invitado, bájalo junto a los demás.',
  },
  refused: {
    notUtf8: 'Este archivo no es texto UTF-8. Ábrelo en tu hoja de cálculo y guárdalo como CSV UTF-8.',
    workbook: 'Esto es un libro, no un archivo CSV. Ábrelo en tu hoja de cálculo y guárdalo como CSV UTF-8.',
    tooBig:
      'Este archivo supera el límite de %{limit} MB. Deja solo las filas y columnas de los invitados y guárdalo como CSV UTF-8.',
    tooManyRows: 'Una importación admite %{limit} filas como máximo. Divide el archivo e importa cada parte.',
    tooManyColumns:
      'Este archivo tiene más de %{limit} columnas. Deja solo las de tus invitados, con un invitado por fila.',
    empty: 'Este archivo no contiene invitados. Comprueba que guardaste la hoja correcta.',
    openQuote:
      'Unas comillas de la fila %{row} no se cierran. Ciérralas o quítalas y vuelve a guardar el archivo.',
    noNameColumn:
      'Ninguna columna contiene los nombres. Asigna una a Nombre o a Nombre completo, o ponle ese encabezado.',
  },
  unnamed: { first: 'Acompañante de %{host}', further: 'Acompañante %{number} de %{host}' },
  nowAbsent: 'Ahora ausentes: %{names}',
};
