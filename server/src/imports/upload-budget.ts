import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { MAX_IMPORT_BYTES } from '@noonwatt/core/contract';
import { RetryLaterError, serverBusy } from '../http/errors.ts';

const MAX_FILES_A_USER = 4;
/** The largest file always leaves room for other users' ordinary ones. */
const MAX_BYTES_A_USER = MAX_IMPORT_BYTES;
const MAX_BYTES_A_PROCESS = 1.5 * MAX_IMPORT_BYTES;
const RETRY_SECONDS = 10;

interface Upload {
  userId: string;
  bytes: number;
}

function tooManyFiles(): RetryLaterError {
  return new RetryLaterError(
    429,
    'imports_running',
    'Your other files are still being read. Try again when they are done.',
    RETRY_SECONDS,
  );
}

const bytesOf = (uploads: Upload[]): number =>
  uploads.reduce((sum, { bytes }) => sum + bytes, 0);

/** A file is held as numbers until it is stored, so this bounds a process's memory. */
@Injectable()
export class UploadBudget {
  private readonly running = new Set<Upload>();

  async admit<Result>(
    userId: string,
    body: Readable,
    work: (file: Readable) => Promise<Result>,
  ): Promise<Result> {
    if (this.uploadsOf(userId).length >= MAX_FILES_A_USER) throw tooManyFiles();
    const upload = { userId, bytes: 0 };
    const file = Readable.from(this.counted(body, upload), {
      objectMode: false,
    });
    this.running.add(upload);
    try {
      return await work(file);
    } finally {
      this.running.delete(upload);
      // Once a file is refused, trouble with the rest of it is of no interest.
      file.on('error', () => undefined).destroy();
    }
  }

  private async *counted(
    body: Readable,
    upload: Upload,
  ): AsyncGenerator<Buffer> {
    for await (const chunk of body) {
      upload.bytes += chunk.length;
      if (bytesOf(this.uploadsOf(upload.userId)) > MAX_BYTES_A_USER) {
        throw tooManyFiles();
      }
      if (bytesOf([...this.running]) > MAX_BYTES_A_PROCESS) throw serverBusy();
      yield chunk;
    }
  }

  private uploadsOf(userId: string): Upload[] {
    return [...this.running].filter(upload => upload.userId === userId);
  }
}
