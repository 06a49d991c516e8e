import {
  type INestApplicationContext,
  Module,
  type ModuleMetadata,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { SystemClock } from '../clock/clock.ts';
import { CommonModule } from '../common.module.ts';
import { readDatabaseSettings } from '../settings/settings.ts';

@Module({})
class CommandModule {}

/**
 * Runs a command's work with the modules and providers that it names. Commands
 * need only `DATABASE_URL`, so these cannot inject `Settings`. No job runs.
 */
export async function withServices<Result>(
  { imports = [], providers }: Pick<ModuleMetadata, 'imports' | 'providers'>,
  work: (services: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const settings = readDatabaseSettings(process.env);
  const common = CommonModule.forRoot(settings, new SystemClock());
  const services = await NestFactory.createApplicationContext(
    { module: CommandModule, imports: [common, ...imports], providers },
    { logger: false, abortOnError: false },
  );
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}
