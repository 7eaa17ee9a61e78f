export const csvImport = {
  title: 'Import CSV',
  intro: {
    title: 'Bring in your spreadsheet',
    message: 'Save it as CSV UTF-8, one guest a row. You will check it here before anything changes.',
  },
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  cannotImport: 'This file cannot be imported',
  hasHeader: 'The first row is a header',
  headerRow: 'The header is row %{row}. Anything above it is left out.',
  columns: 'Columns',
  column: 'Column %{number}',
  fullName: 'Full name',
  ignore: 'Ignore',
  words: {
    title: 'Words to explain',
    status: 'Status “%{value}” means',
    meal: 'Meal “%{value}” means',
    skip: 'Skip these rows',
  },
  preview: 'Preview',
  previewOf: 'First %{shown} of %{total} rows',
  laterChanges: 'Changes further down',
  laterErrors: 'Errors further down',
  row: 'Row %{row}',
  outcome: { added: 'New', updated: 'Updated', unchanged: 'Unchanged', error: 'Error' },
  count: {
    added: { one: '%{count} new', other: '%{count} new' },
    updated: { one: '%{count} updated', other: '%{count} updated' },
    unchanged: { one: '%{count} unchanged', other: '%{count} unchanged' },
    errors: {
      one: '%{count} row has an error and is left out',
      other: '%{count} rows have errors and are left out',
    },
  },
  confirm: { one: 'Import %{count} guest', other: 'Import %{count} guests' },
  nothing: 'Nothing to import',
  done: 'Imported: %{added}, %{updated}',
  fault: {
    noFirstName: 'No first name.',
    status: 'Unknown status “%{value}”.',
    meal: 'Unknown meal “%{value}”.',
    extraCells:
      'More cells than the header has. Put quotes round text that holds the separator, or map the extra column.',
    title: 'This looks like a title. If it is a guest, move it down among the others.',
  },
  refused: {
    notUtf8: 'This file is not UTF-8 text. Open it in your spreadsheet and save it as CSV UTF-8.',
    workbook: 'This is a workbook, not a CSV file. Open it in your spreadsheet and save it as CSV UTF-8.',
    tooBig:
      'This file is over the limit of %{limit} MB. Keep only the guests’ rows and columns, and save it as CSV UTF-8.',
    tooManyRows: 'One import takes %{limit} rows at most. Split the file and import each part.',
    tooManyColumns:
      'This file has more than %{limit} columns. Keep only those about your guests, one guest a row.',
    empty: 'This file has no guests in it. Check that you saved the right sheet.',
    openQuote:
      'A quotation mark in row %{row} is never closed. Close or remove it, then save the file again.',
    noNameColumn: 'No column holds first names. Map one to First name or Full name, or give it that heading.',
  },
  unnamed: { first: 'Guest of %{host}', further: 'Guest %{number} of %{host}' },
  nowAbsent: 'Now absent: %{names}',
} as const;
