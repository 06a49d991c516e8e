import type { LoggerService } from '@nestjs/common';
import { type Level, type Logger, pino } from 'pino';
import type { Settings } from '../settings/settings.ts';

/** Nest lists every module and route as it starts, under these names. */
const START_UP_CHATTER = /^(InstanceLoader|Route|Nest)/;

/**
 * Writes what is told to Nest's `Logger` as lines of JSON. Of an error it keeps
 * only the stack, since a failed query's other fields hold users' data.
 */
export class JsonLogger implements LoggerService {
  private readonly output: Logger;

  constructor(level: Settings['logLevel']) {
    this.output = pino({ level });
  }

  debug(message: unknown, ...details: unknown[]): void {
    this.write('debug', message, details);
  }

  log(message: unknown, ...details: unknown[]): void {
    const isChatter = START_UP_CHATTER.test(String(details.at(-1)));
    this.write(isChatter ? 'debug' : 'info', message, details);
  }

  warn(message: unknown, ...details: unknown[]): void {
    this.write('warn', message, details);
  }

  error(message: unknown, ...details: unknown[]): void {
    this.write('error', message, details);
  }

  /** Nest passes the logger's name last. */
  private write(level: Level, message: unknown, details: unknown[]): void {
    const [cause] = details.slice(0, -1).filter(Boolean).map(describe);
    this.output[level]({ context: details.at(-1), cause }, describe(message));
  }
}

function describe(value: unknown): string {
  return (value instanceof Error && value.stack) || String(value);
}
