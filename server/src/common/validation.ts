import {
  type ArgumentMetadata,
  type Type,
  type ValidationError,
  ValidationPipe,
} from '@nestjs/common';
import { isObject } from 'class-validator';

import { FieldErrorsException } from './field-errors';

/** Deeper than any DTO. class-transformer recurses, so unbounded input would overflow the stack. */
const MAX_NESTING_DEPTH = 8;
const MAX_FIELD_ERROR_COUNT = 50;

export class InputValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      forbidNonWhitelisted: true,
      stopAtFirstError: true,
      exceptionFactory: (errors: ValidationError[]) =>
        new FieldErrorsException(
          Object.fromEntries(flattenErrors(errors).slice(0, MAX_FIELD_ERROR_COUNT)),
        ),
    });
  }

  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (metadata.type === 'body') assertBodyShape(value);
    return super.transform(value, metadata);
  }
}

const inputValidationPipe = new InputValidationPipe();

/** Validates and normalizes input that does not arrive over HTTP, with the rules of the API. */
export async function validateInput<Input>(type: Type<Input>, value: unknown): Promise<Input> {
  return (await inputValidationPipe.transform(value, { type: 'body', metatype: type })) as Input;
}

function assertBodyShape(body: unknown): void {
  if (!isObject(body)) throw new FieldErrorsException({ body: 'Must be a JSON object' });
  for (const [field, value] of Object.entries(body)) {
    if (exceedsDepth(value, MAX_NESTING_DEPTH)) {
      throw new FieldErrorsException({ [field]: 'Nested too deeply' });
    }
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function flattenErrors(errors: ValidationError[], pathPrefix = ''): [string, string][] {
  return errors.flatMap(({ property, constraints, children }): [string, string][] => {
    const path = pathPrefix + property;
    if (!constraints) return flattenErrors(children ?? [], `${path}.`);
    if (constraints.whitelistValidation) return [[path, 'Unknown field']];
    return [[path, Object.values(constraints)[0]]];
  });
}
