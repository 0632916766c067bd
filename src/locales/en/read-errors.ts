/** The keys are the values of `ReadErrorReason`. */
export const readErrors = {
  unsupported: 'Not a supported model file',
  empty: 'Not a supported model file: the file is empty',
  malformed: 'The file could not be read (line %{line})',
  tooLarge: 'The file is larger than 100 MB',
  damagedArchive: 'The archive is damaged, incomplete or encrypted',
  archiveWithoutModel: 'Not a supported model file: the archive contains no model',
  archiveTooLarge: 'The archive unpacks to more than 100 MB',
  entityDefinitions: 'The file defines XML entities, which model files do not use',
  nestingTooDeep: 'The file is nested more than 200 levels deep (line %{line})',
  unsupportedEncoding: 'The text of the file is not in the encoding that it declares. Save it as UTF-8.',
} as const;
