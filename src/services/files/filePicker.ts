export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to an empty array when the player cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
