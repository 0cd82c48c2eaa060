export interface PickedFile {
  fileName: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Offers every file type: providers report CSV and backup types inconsistently. Null if cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
