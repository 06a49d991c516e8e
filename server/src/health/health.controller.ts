import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Database } from '../database/database.ts';
import { RequiresAccess } from '../http/index.ts';

@Controller()
export class HealthController {
  constructor(private readonly db: Database) {}

  /** Answers 503, as every route does, while the database is away. */
  @Get('health')
  @ApiOperation({ operationId: 'checkHealth', tags: ['Anyone'] })
  @RequiresAccess('public')
  async check(): Promise<{ status: 'ready' }> {
    await this.db.query('SELECT 1');
    return { status: 'ready' };
  }
}
