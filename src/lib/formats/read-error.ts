/** Applies to a file, and to the total size of the unpacked entries of an archive. */
export const MAX_FILE_BYTES = 100 * 1024 * 1024;

/** The maximum depth of XML elements. Real models stay below 30. */
export const MAX_NESTING_DEPTH = 200;

/** The maximum length of one text, tag or comment, in UTF-16 code units. Each is parsed in one blocking call. */
export const MAX_TOKEN_LENGTH = 4_000_000;

export type ReadErrorReason =
  | 'unsupported'
  | 'empty'
  | 'malformed'
  | 'tooLarge'
  | 'damagedArchive'
  | 'archiveWithoutModel'
  | 'archiveTooLarge'
  | 'entityDefinitions'
  | 'nestingTooDeep'
  | 'textTooLong'
  | 'unsupportedEncoding';

export class ModelReadError extends Error {
  readonly reason: ReadErrorReason;
  /** The 1-based line of the XML text. Set for the reasons `malformed`, `nestingTooDeep` and `textTooLong`. */
  readonly line: number | null;

  constructor(reason: ReadErrorReason, line: number | null = null) {
    super(`Cannot read the model: reason=${reason}, line=${line}`);
    this.name = 'ModelReadError';
    this.reason = reason;
    this.line = line;
  }
}
