/** A route's answer that is a file instead of JSON. */
export class ExportedFile {
  constructor(
    readonly mediaType: string,
    readonly fileName: string,
    readonly content: string,
  ) {}
}

/** Builds a name such as `track-IMO9074729-20270108T0300Z`. It holds no text that a user typed. */
export const buildBaseName = (prefix: string, imo: string, timestamp: string): string =>
  `${prefix}-IMO${imo}-${timestamp.slice(0, 16).replace(/[-:]/g, '')}Z`;
