export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

export interface RemoteFile {
  url: string;
  name: string;
  contentType: string;
}

export interface FileService {
  /** Appends bytes `start` to `end` as the `chunk` part; call the result once `form` is sent. */
  appendChunk(
    form: FormData,
    file: LocalFile,
    range: {start: number; end: number},
  ): Promise<() => Promise<void>>;
  /** Moves the file to storage that survives restarts and that the system does not purge. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  deleteFile(file: LocalFile): Promise<void>;
  /** Deletes the copies that `SharingService` downloaded. */
  deleteDownloads(): Promise<void>;
}

/** Each method resolves to null when the user cancels. */
export interface PickerService {
  pickDocument(): Promise<LocalFile | null>;
  pickImage(): Promise<LocalFile | null>;
}

export interface SharingService {
  /** Downloads the file and shows it in the system viewer. */
  openFile(file: RemoteFile): Promise<void>;
  /** Downloads the file and offers it in the share sheet. */
  shareFile(file: RemoteFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
