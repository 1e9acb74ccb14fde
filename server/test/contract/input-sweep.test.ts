import { beforeEach, describe, expect, it } from 'vitest';

import { UsersService } from '../../src/users/users.service';
import { useTestApplication } from '../support/test-application';
import { createValidInput, sendInput } from './endpoints';
import { getExtremeValues, getInvalidValues } from './field-values';
import { createFixture, type Fixture } from './fixture';
import {
  COMMITTED_DOCUMENT,
  getInputFields,
  getOperations,
  type InputField,
} from './openapi-document';

type Change = Pick<InputField, 'location' | 'path'> & { value: unknown };

const ROUTES_WITH_INPUT = Object.entries(getOperations(COMMITTED_DOCUMENT))
  .map(([route, operation]) => [route, getInputFields(operation)] as const)
  .filter(([, fields]) => fields.length > 0);

const api = useTestApplication();
let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture(api);
  await api.get(UsersService).grantEditor(fixture.owner.user.email);
});

function replaceValue(container: unknown, [key, ...nestedPath]: string[], value: unknown): object {
  const copy = structuredClone(container ?? {}) as Record<string, unknown>;
  copy[key] = nestedPath.length > 0 ? replaceValue(copy[key], nestedPath, value) : value;
  return copy;
}

function createChanges(fields: InputField[], getValues: (field: InputField) => unknown[]) {
  return fields.flatMap((field) => getValues(field).map((value) => ({ ...field, value })));
}

/** Sends the route's valid input with one change. `label` identifies it in a failure. */
async function sendChange(route: string, { location, path, value }: Change) {
  const input = replaceValue(createValidInput(route, fixture), [location, ...path], value);
  const { status, body } = await sendInput(api, route, input, fixture.owner.token);
  const label = `${location} ${path.join('.')} = ${JSON.stringify(value)}`.slice(0, 100);
  return { label, status, invalidFields: Object.keys(body.fieldErrors ?? {}) };
}

async function expectFieldError(route: string, change: Change): Promise<void> {
  const { label, status, invalidFields } = await sendChange(route, change);
  // An error inside a list or a week of hours can be reported on that list or week.
  const topLevelFields = invalidFields.map((field) => field.split('.')[0]);
  expect.soft([status, topLevelFields], label).toEqual([400, [change.path[0]]]);
}

describe.each(ROUTES_WITH_INPUT)('%s', (route, fields) => {
  it('returns a 400 that names the field for every invalid value', async () => {
    for (const change of createChanges(fields, getInvalidValues)) {
      await expectFieldError(route, change);
    }
  });

  it('returns no 5xx for any extreme value', async () => {
    for (const change of createChanges(fields, getExtremeValues)) {
      const { label, status } = await sendChange(route, change);
      expect.soft(status, label).toBeLessThan(500);
    }
  });
});

describe('an unknown field', () => {
  const hasNamedInput = ({ location }: InputField) => location !== 'path';

  it.each(ROUTES_WITH_INPUT.filter(([, fields]) => fields.some(hasNamedInput)))(
    'is named in a 400 by %s',
    async (route, fields) => {
      const { location } = fields.find(hasNamedInput)!;
      const objectPaths = fields.filter(({ schema }) => schema.properties).map(({ path }) => path);
      for (const path of [[], ...objectPaths]) {
        await expectFieldError(route, { location, path: [...path, 'unknownField'], value: 1 });
      }
    },
  );
});
