export interface ExportedFile {
  fileName: string;
  mimeType: string;
  /** Gives the file piece by piece, so that it is never all in memory. */
  write(append: (bytes: Uint8Array) => void): Promise<void>;
}

/** Resolves to false when the user is known to have called it off. If `write` fails, nothing is saved. */
export type SaveFile = (file: ExportedFile) => Promise<boolean>;
