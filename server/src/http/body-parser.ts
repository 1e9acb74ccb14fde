import { HttpException, HttpStatus } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { ErrorRequestHandler } from 'express';

import { FieldErrorsException } from '../common/field-errors';

/** Above the largest valid record: a hall with every list and text at its limit. */
const MAX_BODY_KILOBYTES = 100;

const translateParseError: ErrorRequestHandler = (error, _request, _response, next) => {
  const isTooLarge = (error as { status?: number }).status === HttpStatus.PAYLOAD_TOO_LARGE;
  next(
    isTooLarge
      ? new HttpException(
          `body: Use at most ${MAX_BODY_KILOBYTES} kB`,
          HttpStatus.PAYLOAD_TOO_LARGE,
        )
      : new FieldErrorsException({ body: 'Must be valid JSON in UTF-8' }),
  );
};

export function installBodyParser(app: NestExpressApplication): void {
  app.useBodyParser('json', { limit: `${MAX_BODY_KILOBYTES}kb` });
  app.use(translateParseError);
}
