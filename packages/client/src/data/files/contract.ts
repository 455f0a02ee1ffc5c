/**
 * The app's files, on a phone's disk or in a browser's database.
 *
 * Paths are relative to the documents folder, which moves when iOS updates the
 * app. Name files by id: a URI is not escaped. Whatever writes a file also
 * makes its folder, and rejects when the disk is full. Await one write to a
 * file before starting the next.
 */

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file as a player, an image, a share sheet or an upload takes it. */
export interface OpenFile {
  uri: string;
  /** In a browser only, where forms and sharing need it. */
  blob?: Blob;
  /** Call it once nothing uses `uri` any more. */
  close: () => void;
}

export interface Transfer {
  signal: AbortSignal;
  /** Not promised at the end, nor at all for a small file. */
  onProgress: (receivedBytes: number) => void;
}

export interface ArchiveEntry {
  path: string;
  /** Unpacked, as the archive declares it. */
  sizeBytes: number;
}

export interface Files {
  /** Rejects if there is no such file. The bytes fill their buffer. */
  read(path: string): Promise<Bytes>;
  readText(path: string): Promise<string>;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
  sha256(path: string): Promise<string>;

  write(path: string, data: string | Uint8Array): Promise<void>;
  /** Makes the file if it is missing. Costs only what is added. */
  append(path: string, data: string | Uint8Array): Promise<void>;
  /**
   * Overwrites an existing file from `offset`, which is at most its size, and
   * grows it as needed. Writing a chunk twice is harmless, so a job can resume.
   */
  writeAt(path: string, bytes: Uint8Array, offset: number): Promise<void>;
  /** A file or a folder, in place of whatever was at `to`. */
  move(from: string, to: string): Promise<void>;
  /** A file, or a folder with all in it. Nothing there is no error. */
  remove(path: string): Promise<void>;
  /** Takes over a camera's file: an absolute path, or a browser's Blob. */
  adopt(source: string | Blob, path: string): Promise<void>;

  open(path: string, mediaType: string): Promise<OpenFile>;
  /**
   * A copy that other apps may read, called `fileName` as far as a disk allows.
   * It replaces the last such copy, since a recipient may read it much later.
   */
  openForSharing(
    path: string,
    mediaType: string,
    fileName: string
  ): Promise<OpenFile>;
  /** Makes a folder that backups skip. Its absolute path; none in a browser. */
  unbackedFolder(folder: string): string | undefined;

  /**
   * Resolves with the HTTP status, and writes only on a 2xx. Rejects when the
   * connection fails or the signal aborts, and may then leave part of the file.
   */
  download(url: string, path: string, transfer: Transfer): Promise<number>;
  listArchive(path: string): Promise<ArchiveEntry[]>;
  /** A failure may leave part of the files. */
  unzip(path: string, folder: string): Promise<void>;
}
