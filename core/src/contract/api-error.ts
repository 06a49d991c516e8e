import { z } from 'zod';

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
});

/** A refusal. Programs go by its code; its message is written for users. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
