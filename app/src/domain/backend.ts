import type {
  Calls,
  DownloadRouteName,
  ReplyOf,
  RequestOf,
  UploadRouteName,
} from '@noonwatt/core/contract';
import type { LocalFile, ProgressListener } from './files';

/**
 * Noonwatt's API. A refusal rejects with an `ApiError`, and a call that gets no
 * answer with a `NetworkError`.
 */
export interface Backend {
  calls: Calls;
  /** The bearer token of every later call. */
  setToken(token: string | null): void;
  upload<Name extends UploadRouteName>(
    name: Name,
    request: RequestOf<Name>,
    file: LocalFile,
    onProgress?: ProgressListener,
  ): Promise<ReplyOf<Name>>;
  download<Name extends DownloadRouteName>(
    name: Name,
    request: RequestOf<Name>,
    fileName: string,
  ): Promise<LocalFile>;
}

export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor() {
    super('No connection. Check your network and try again.');
  }
}
