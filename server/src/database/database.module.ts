import { type DynamicModule, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DatabaseSettings } from '../settings/settings.ts';
import { Channels } from './channels.ts';
import { dataSourceOptions, openDataSource } from './data-source.ts';
import { Database } from './database.ts';

@Module({ providers: [Database, Channels], exports: [Database, Channels] })
export class DatabaseModule {
  static forRoot(settings: DatabaseSettings): DynamicModule {
    const options = dataSourceOptions(settings);
    const orm = TypeOrmModule.forRootAsync({
      useFactory: () => ({
        ...options,
        autoLoadEntities: true,
        toRetry: () => false,
      }),
      dataSourceFactory: withEntities =>
        openDataSource(withEntities ?? options),
    });
    return { module: DatabaseModule, global: true, imports: [orm] };
  }
}
