import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { NestFactory } from '@nestjs/core';

import { SERVER_DIRECTORY } from '../config/server-directory';
import { createOpenApiDocument } from '../http/openapi';
import { RootModule } from '../root.module';
import { runCommand } from './run-command';

runCommand(async () => {
  // Preview mode instantiates no provider, so it needs no dependencies and no database.
  const app = await NestFactory.create(RootModule.register({}), {
    preview: true,
    logger: ['error'],
  });
  const json = JSON.stringify(createOpenApiDocument(app), null, 2);
  await writeFile(join(SERVER_DIRECTORY, 'openapi.json'), `${json}\n`);
});
