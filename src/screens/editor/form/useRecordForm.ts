import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { type ApiError, toApiError } from '../../../api/apiError';
import { type FormDefinition, getFieldNames, mapServerErrors } from './formDefinition';
import { type MergeResult, mergeValues } from './mergeValues';
import type { RecordSource } from './RecordLoader';

const CONFLICT_STATUS = 409;

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

type Mutation<Argument, Stored> = (argument: Argument) => { unwrap: () => Promise<Stored> };

interface RecordFormOptions<
  Stored,
  Values extends FieldValues,
  Input,
> extends RecordSource<Stored> {
  definition: FormDefinition<Stored, Values>;
  /** Replaces the empty values of a new record. */
  initialValues?: Values;
  /** `baseRecord` is the version being edited, or undefined for a new record. */
  toInput: (values: Values, baseRecord: Stored | undefined) => Input;
  createRecord: Mutation<NoInfer<Input>, Stored>;
  updateRecord: Mutation<
    { id: string; patch: NoInfer<Input> & { expectedUpdatedAt: string } },
    Stored
  >;
}

export type SubmitResult<Stored, Values> =
  | { status: 'saved'; record: Stored }
  | { status: 'invalid'; fieldName: string }
  | { status: 'conflict'; merge: MergeResult<Values> }
  | { status: 'failed'; error: ApiError };

export interface RecordForm<Stored, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  definition: FormDefinition<Stored, Values>;
  isNew: boolean;
  submitResult: SubmitResult<Stored, Values> | null;
  savedRecord: Stored | null;
  /** Increments whenever the values are replaced by those of another version. */
  resetCount: number;
  submitForm: () => void;
  discardChanges: () => void;
}

export function useRecordForm<Stored extends VersionedRecord, Values extends FieldValues, Input>(
  options: RecordFormOptions<Stored, Values, Input>,
): RecordForm<Stored, Values> {
  const { definition, record, reloadRecord, initialValues } = options;
  // A background refetch changes `record`, which must not advance the version being edited.
  const [baseRecord, setBaseRecord] = useState(record);
  const [submitResult, setSubmitResult] = useState<SubmitResult<Stored, Values> | null>(null);
  const [resetCount, setResetCount] = useState(0);
  const form = useForm<Values>({
    defaultValues: (initialValues ?? definition.toValues(record)) as DefaultValues<Values>,
    mode: 'onTouched',
    shouldFocusError: false,
  });

  function resetForm(latestRecord: Stored | undefined, values = definition.toValues(latestRecord)) {
    setBaseRecord(latestRecord);
    form.reset(definition.toValues(latestRecord));
    form.reset(values, { keepDefaultValues: true });
    setResetCount((count) => count + 1);
  }

  function reportInvalidField(name: Path<Values>) {
    setSubmitResult({ status: 'invalid', fieldName: name });
    AccessibilityInfo.announceForAccessibility(`Not saved. Check ${definition.fieldLabels[name]}.`);
  }

  function reportError(error: ApiError) {
    const serverErrors = mapServerErrors(definition, error.fieldErrors);
    for (const { name, message } of serverErrors) {
      form.setError(name, { type: 'server', message });
    }
    if (serverErrors[0]) reportInvalidField(serverErrors[0].name);
    else setSubmitResult({ status: 'failed', error });
  }

  function mergeLatestRecord(latestRecord: Stored) {
    const { toValues } = definition;
    const merge = mergeValues(toValues(baseRecord), form.getValues(), toValues(latestRecord));
    // Without local changes, the conflict was with an earlier attempt whose response was lost.
    if (!merge.hasLocalChanges) {
      setSubmitResult({ status: 'saved', record: latestRecord });
      return;
    }
    resetForm(latestRecord, merge.mergedValues);
    setSubmitResult({ status: 'conflict', merge });
  }

  function sendValues(values: Values) {
    const input = options.toInput(values, baseRecord);
    if (!baseRecord) return options.createRecord(input);
    const patch = { ...input, expectedUpdatedAt: baseRecord.updatedAt };
    return options.updateRecord({ id: baseRecord.id, patch });
  }

  async function saveValidValues(values: Values) {
    try {
      setSubmitResult({ status: 'saved', record: await sendValues(values).unwrap() });
    } catch (error) {
      if (!baseRecord || toApiError(error).status !== CONFLICT_STATUS) throw error;
      mergeLatestRecord(await reloadRecord());
    }
  }

  function submitForm() {
    Keyboard.dismiss();
    setSubmitResult(null);
    void form.handleSubmit(
      (values) => saveValidValues(values).catch((error: unknown) => reportError(toApiError(error))),
      (errors) => {
        const firstName = getFieldNames(definition).find((name) => name in errors);
        if (firstName) reportInvalidField(firstName);
      },
    )();
  }

  return {
    form,
    definition,
    isNew: record === undefined,
    submitResult,
    savedRecord: submitResult?.status === 'saved' ? submitResult.record : null,
    resetCount,
    submitForm,
    discardChanges: () => resetForm(baseRecord),
  };
}
