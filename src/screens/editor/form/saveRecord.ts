import type { FieldValues } from 'react-hook-form';

import { type ApiError, toApiError } from '../../../api/apiError';
import type { FormDefinition } from './formDefinition';
import { type MergeResult, mergeValues } from './mergeValues';

const CONFLICT_STATUS = 409;

export interface VersionedRecord {
  id: string;
  updatedAt: string;
}

type Mutation<Argument, Stored> = (argument: Argument) => { unwrap: () => Promise<Stored> };

export interface SaveOptions<Stored, Values extends FieldValues, Input> {
  definition: FormDefinition<Stored, Values>;
  toInput: (values: Values, baseRecord: Stored | undefined) => Input;
  createRecord: Mutation<NoInfer<Input>, Stored>;
  updateRecord: Mutation<
    { id: string; patch: NoInfer<Input> & { expectedUpdatedAt: string } },
    Stored
  >;
  reloadRecord: () => Promise<Stored>;
}

export type SaveResult<Stored, Values> =
  | { status: 'saved'; record: Stored }
  | { status: 'conflict'; latestRecord: Stored; merge: MergeResult<Values> }
  | { status: 'failed'; error: ApiError };

/**
 * Updates the version `baseRecord`, or creates a record when it is undefined. Never rejects.
 * `getValues` is a getter, so that a merge includes what was typed during the requests.
 */
export async function saveRecord<Stored extends VersionedRecord, Values extends FieldValues, Input>(
  options: SaveOptions<Stored, Values, Input>,
  baseRecord: Stored | undefined,
  getValues: () => Values,
): Promise<SaveResult<Stored, Values>> {
  const input = options.toInput(getValues(), baseRecord);
  const request = baseRecord
    ? options.updateRecord({
        id: baseRecord.id,
        patch: { ...input, expectedUpdatedAt: baseRecord.updatedAt },
      })
    : options.createRecord(input);
  try {
    return { status: 'saved', record: await request.unwrap() };
  } catch (error) {
    const apiError = toApiError(error);
    return baseRecord && apiError.status === CONFLICT_STATUS
      ? mergeLatestRecord(options, baseRecord, getValues)
      : { status: 'failed', error: apiError };
  }
}

async function mergeLatestRecord<Stored, Values extends FieldValues, Input>(
  { definition: { toValues }, reloadRecord }: SaveOptions<Stored, Values, Input>,
  baseRecord: Stored,
  getValues: () => Values,
): Promise<SaveResult<Stored, Values>> {
  try {
    const latestRecord = await reloadRecord();
    const merge = mergeValues(toValues(baseRecord), getValues(), toValues(latestRecord));
    // Nothing is left to save after, for example, an earlier attempt whose response was lost.
    return merge.hasLocalChanges
      ? { status: 'conflict', latestRecord, merge }
      : { status: 'saved', record: latestRecord };
  } catch (error) {
    return { status: 'failed', error: toApiError(error) };
  }
}
