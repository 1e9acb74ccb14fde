import { type INestApplicationContext, Module, type Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';

import { CONFIG, readDatabaseUrl } from '../config/config';
import { DatabaseModule } from '../database/database.module';

@Module({ imports: [DatabaseModule] })
class CommandModule {}

/** Gives a command the services of one module. It needs only DATABASE_URL and starts no server. */
export async function runWithModule<Result>(
  featureModule: Type,
  operation: (context: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const config = { databaseUrl: readDatabaseUrl(process.env) };
  const context = await NestFactory.createApplicationContext(
    {
      module: CommandModule,
      global: true,
      imports: [featureModule],
      providers: [{ provide: CONFIG, useValue: config }],
      exports: [CONFIG],
    },
    { abortOnError: false, logger: ['error', 'warn'] },
  );
  try {
    return await operation(context);
  } finally {
    await context.close();
  }
}
