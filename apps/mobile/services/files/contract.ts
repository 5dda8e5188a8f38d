interface PickedFile {
  name: string;
  /** In bytes, so that a file that is too large is never read. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Null if the user picks nothing. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  share(file: OutgoingFile): Promise<void>;
}
