export const spreadsheetsErrors = {
  upload_too_large: 'This file is larger than {{maxMegabytes}} MB. Choose a smaller one.',
  table_unsupported:
    'Noren can’t read this kind of file. Save it as XLSX or CSV, without a password.',
  table_damaged: 'This file is damaged or isn’t an Excel workbook. Save it again as XLSX or CSV.',
  table_not_utf8:
    'Row {{rowNumber}} has characters that aren’t saved as UTF-8, so names could come out wrong. Save the file as XLSX or “CSV UTF-8”.',
  table_empty: 'There are no rows to read. Put a header row first, with your entries below it.',
  table_too_many_rows:
    'This file has more than {{maxRows, number}} rows. Split it into smaller files.',
  table_too_large:
    'This workbook is too large to read. Copy just the table into a new file, or save it as CSV.',
  table_column_missing: 'No “{{header}}” column was found. Add it to the header row.',
  table_column_repeated: 'Row {{rowNumber}} has two “{{header}}” columns. Remove or rename one.',
  table_row_too_long:
    'Row {{rowNumber}} has more cells than the header. Put quotation marks around text that holds a comma or semicolon, or save the file as XLSX.',
  table_quote_invalid:
    'Row {{rowNumber}} has a stray quotation mark. Remove it, or save the file as XLSX.',
  table_sheet_ambiguous:
    'The sheets “{{firstSheet}}” and “{{secondSheet}}” could both be imported. Save each as its own file.',
};
