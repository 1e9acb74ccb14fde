import { useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { type FormDefinition, getFieldNames, mapServerErrors } from './formDefinition';
import { type SaveOptions, saveRecord, type SaveResult, type VersionedRecord } from './saveRecord';

interface RecordFormOptions<Stored, Values extends FieldValues, Input> extends SaveOptions<
  Stored,
  Values,
  Input
> {
  record: Stored | undefined;
  /** Replaces the empty values of a new record. */
  initialValues?: Values;
}

type SubmitResult<Stored, Values> =
  SaveResult<Stored, Values> | { status: 'invalid'; fieldName: string };

/** Each field announces its own error as it appears, which would interrupt an earlier summary. */
const SUMMARY_DELAY_MS = 300;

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
  const { definition } = options;
  const { form, baseRecord, resetCount, resetForm } = useVersionedForm(options);
  const [submitResult, setSubmitResult] = useState<SubmitResult<Stored, Values> | null>(null);

  function reportInvalidField(name: Path<Values>) {
    setSubmitResult({ status: 'invalid', fieldName: name });
    const summary = `Not saved. Check ${definition.fieldLabels[name]}.`;
    setTimeout(() => AccessibilityInfo.announceForAccessibility(summary), SUMMARY_DELAY_MS);
  }

  function reportFirstError(errors: FieldErrors<Values>) {
    const firstName = getFieldNames(definition).find((name) => name in errors);
    if (firstName) reportInvalidField(firstName);
  }

  async function saveValues() {
    const result = await saveRecord(options, baseRecord, () => form.getValues());
    if (result.status === 'conflict') resetForm(result.latestRecord, result.merge.mergedValues);

    const serverErrors =
      result.status === 'failed' ? mapServerErrors(definition, result.error.fieldErrors) : [];
    serverErrors.forEach(({ name, message }) => form.setError(name, { type: 'server', message }));
    if (serverErrors[0]) reportInvalidField(serverErrors[0].name);
    else setSubmitResult(result);
  }

  return {
    form,
    definition,
    isNew: baseRecord === undefined,
    submitResult,
    savedRecord: submitResult?.status === 'saved' ? submitResult.record : null,
    resetCount,
    submitForm: () => {
      Keyboard.dismiss();
      setSubmitResult(null);
      void form.handleSubmit(saveValues, reportFirstError)();
    },
    discardChanges: () => resetForm(baseRecord, definition.toValues(baseRecord)),
  };
}

/** Keeps the version being edited, which a background refetch of `record` must not advance. */
function useVersionedForm<Stored, Values extends FieldValues, Input>({
  definition,
  record,
  initialValues,
}: RecordFormOptions<Stored, Values, Input>) {
  const [baseRecord, setBaseRecord] = useState(record);
  const [resetCount, setResetCount] = useState(0);
  const form = useForm<Values>({
    defaultValues: (initialValues ?? definition.toValues(record)) as DefaultValues<Values>,
    mode: 'onTouched',
    shouldFocusError: false,
  });

  function resetForm(nextRecord: Stored | undefined, values: Values) {
    setBaseRecord(nextRecord);
    // The first reset sets the default values, from which the second derives `isDirty`.
    form.reset(definition.toValues(nextRecord));
    form.reset(values, { keepDefaultValues: true });
    setResetCount((count) => count + 1);
  }
  return { form, baseRecord, resetCount, resetForm };
}
