import { ApiError } from '@noonwatt/core/contract';

const MAX_QUOTED_LENGTH = 60;

/** Why a file cannot be read, in words for whoever supplied it. */
export class FileError extends ApiError {
  constructor(cause: string, line?: number) {
    super(400, 'bad_file', line ? `Line ${line}: ${cause}` : cause);
  }
}

/** A file's text, made short and harmless enough for a message or a terminal. */
export function quoted(text: string): string {
  const shown = text.slice(0, MAX_QUOTED_LENGTH).replace(/\p{C}/gu, '�');
  return `“${shown}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}
