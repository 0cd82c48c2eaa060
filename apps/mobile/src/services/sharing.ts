export interface SharedText {
  /** Contains the link: Android drops a separate `url`. */
  message: string;
  /** The share sheet's title and an email's subject. */
  title: string;
}

export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Android reports `shared` for a dismissed sheet too. */
export interface ShareResult {
  kind: 'shared' | 'dismissed';
}

export interface Sharing {
  /** On iOS the promise may never settle, so no loading state may wait for it. */
  shareText(text: SharedText): Promise<ShareResult>;
  /** The platforms do not report whether the file was saved or sent. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the last shared file, which otherwise stays until the next file or launch. */
  deleteTemporaryFiles(): void;
}
