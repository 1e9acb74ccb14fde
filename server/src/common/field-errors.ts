import { BadRequestException, HttpStatus } from '@nestjs/common';

/** The message for each invalid field. The key of a nested field is its dotted path. */
export type FieldErrors = Record<string, string>;

export class FieldErrorsException extends BadRequestException {
  constructor(readonly fieldErrors: FieldErrors) {
    super({
      statusCode: HttpStatus.BAD_REQUEST,
      message: Object.entries(fieldErrors)
        .map(([field, message]) => `${field}: ${message}`)
        .join('; '),
      fieldErrors,
    });
  }
}

/** Throws a 400 with every field that has a message. */
export function assertValid(messages: Record<string, string | null | undefined>): void {
  const entries = Object.entries(messages).filter((entry): entry is [string, string] => !!entry[1]);
  if (entries.length > 0) throw new FieldErrorsException(Object.fromEntries(entries));
}
