import { MAX_SEARCH_QUERY_LENGTH } from '@hallway/core';
import { ApiProperty } from '@nestjs/swagger';

import { DateField, IdField, Optional, TextField, TimestampField } from './fields';

export class IdParams {
  @IdField()
  id!: string;
}

export class DateQuery {
  /** Defaults to each hall's local date. */
  @Optional()
  @DateField()
  date?: string;
}

export class PageQuery {
  @Optional()
  @TextField({ maxLength: MAX_SEARCH_QUERY_LENGTH, allowEmpty: true })
  q?: string;

  /** The `nextCursor` of the previous page. */
  @Optional()
  @IdField()
  cursor?: string;
}

export class VersionCheck {
  /** The `updatedAt` that the edit is based on. A mismatch is a 409. */
  @Optional()
  @TimestampField()
  expectedUpdatedAt?: string;
}

export class ErrorResponse {
  statusCode!: number;
  message!: string;

  /** On a validation 400: the message for each invalid field, by dotted path. */
  @ApiProperty({ type: Object, additionalProperties: { type: 'string' } })
  fieldErrors?: Record<string, string>;
}
