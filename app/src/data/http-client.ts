import { CSV_FILE } from '@noonwatt/core/contract';
import { SECOND } from '@noonwatt/core/time';
import {
  type FileTransfer,
  type HttpReply,
  type LocalFile,
  NetworkError,
  type ProgressListener,
  type TransferTarget,
} from '../domain';
import { errorOf, readReply } from './read-reply';

/** Android has no time-out of its own. */
const TIME_OUT_MS = 15 * SECOND;

function failAsUnreachable(): never {
  throw new NetworkError();
}

/** Speaks to one server. Paths lie under `/v1` and include their query. */
export class HttpClient {
  token: string | null = null;
  private readonly baseUrl: string;
  private readonly transfer: FileTransfer;

  constructor(apiUrl: string, transfer: FileTransfer) {
    this.baseUrl = `${apiUrl.replace(/\/$/, '')}/v1/`;
    this.transfer = transfer;
  }

  async send(method: string, path: string, body?: unknown): Promise<unknown> {
    return readReply(
      await this.exchange(method, path, body).catch(failAsUnreachable),
    );
  }

  async upload(
    path: string,
    file: LocalFile,
    onProgress?: ProgressListener,
  ): Promise<unknown> {
    return readReply(
      await this.transfer
        .upload(this.targetOf(path, CSV_FILE), file, onProgress)
        .catch(failAsUnreachable),
    );
  }

  async download(path: string, fileName: string): Promise<LocalFile> {
    const result = await this.transfer
      .download(this.targetOf(path), fileName)
      .catch(failAsUnreachable);
    if ('status' in result) throw errorOf(result);
    return result;
  }

  private async exchange(
    method: string,
    path: string,
    body: unknown,
  ): Promise<HttpReply> {
    const contentType = body === undefined ? undefined : 'application/json';
    const { url, headers } = this.targetOf(path, contentType);
    const timeOut = new AbortController();
    const timer = setTimeout(() => timeOut.abort(), TIME_OUT_MS);
    try {
      const response = await fetch(url, {
        method,
        headers,
        body: JSON.stringify(body),
        signal: timeOut.signal,
      });
      return { status: response.status, body: await response.text() };
    } finally {
      clearTimeout(timer);
    }
  }

  private targetOf(path: string, contentType?: string): TransferTarget {
    const headers: Record<string, string> = {};
    if (this.token) headers.Authorization = `Bearer ${this.token}`;
    if (contentType) headers['Content-Type'] = contentType;
    return { url: this.baseUrl + path, headers };
  }
}
