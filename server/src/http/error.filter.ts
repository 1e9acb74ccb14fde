import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { Response } from 'express';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';

import type { ErrorResponse } from '../common/common.dto';
import { FieldErrorsException } from '../common/field-errors';

/** SQLSTATE class of a constraint violation. Input is validated first, so only a race causes one. */
const CONSTRAINT_VIOLATION_CLASS = '23';
const MIN_SERVER_ERROR_STATUS = 500;

/** Gives every error the shape of ErrorResponse, and logs those that are the server's fault. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const body = toErrorResponse(error);
    if (body.statusCode >= MIN_SERVER_ERROR_STATUS || error instanceof DatabaseError) {
      this.logger.error({ err: error }, 'Request failed');
    }
    host.switchToHttp().getResponse<Response>().status(body.statusCode).json(body);
  }
}

function toErrorResponse(error: unknown): ErrorResponse {
  if (error instanceof HttpException) {
    const fieldErrors = error instanceof FieldErrorsException ? error.fieldErrors : undefined;
    return { statusCode: error.getStatus(), message: error.message, fieldErrors };
  }
  if (error instanceof DatabaseError && error.code?.startsWith(CONSTRAINT_VIOLATION_CLASS)) {
    return { statusCode: HttpStatus.CONFLICT, message: 'Something changed meanwhile. Try again.' };
  }
  return { statusCode: HttpStatus.INTERNAL_SERVER_ERROR, message: 'Something went wrong' };
}
