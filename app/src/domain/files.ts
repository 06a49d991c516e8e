/** A file on the phone that the app may read. */
export interface LocalFile {
  name: string;
  uri: string;
  sizeBytes: number;
}

export interface PickedFile extends LocalFile {
  /** Set where the picker withholds the user's name for it, and `name` is ours. */
  isNameless?: boolean;
}

/** Told how much has been sent, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** What was last seen, kept for offline use. Names are safe as file names. */
export interface FileCache {
  /** Null when there is no such file. */
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Also removes the copies that picking and downloading leave behind. */
  clear(): Promise<void>;
}

export interface FilePicker {
  /** Null when the user backs out. */
  pick(): Promise<PickedFile | null>;
}

export interface FileSharing {
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  share(file: LocalFile): Promise<void>;
}

export interface TransferTarget {
  url: string;
  headers: Record<string, string>;
}

export interface HttpReply {
  status: number;
  body: string;
}

/** Moves large files without holding them in memory. Rejects with no network. */
export interface FileTransfer {
  /** POSTs the file as the whole body. */
  upload(
    target: TransferTarget,
    file: LocalFile,
    onProgress?: ProgressListener,
  ): Promise<HttpReply>;
  /** Gives the saved file, or the server's refusal. */
  download(
    target: TransferTarget,
    fileName: string,
  ): Promise<LocalFile | HttpReply>;
}
