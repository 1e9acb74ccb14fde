import type { FieldValues, Path } from 'react-hook-form';

/** What the shared form logic needs to know about one kind of catalog record. */
export interface FormDefinition<Stored, Values extends FieldValues> {
  /** In lower case, for titles and messages: "hall". */
  noun: string;
  /** Lists the fields in screen order, which decides the error that is scrolled to. */
  fieldLabels: Record<keyof Values, string>;
  /** Maps a key of the server's `fieldErrors` to the form field, where their names differ. */
  serverFieldNames?: Record<string, keyof Values>;
  /** Returns the values of an empty form when `record` is undefined. */
  toValues: (record: Stored | undefined) => Values;
}

type FieldDefinition<Values extends FieldValues> = Omit<FormDefinition<never, Values>, 'toValues'>;

export function getFieldNames<Values extends FieldValues>(definition: FieldDefinition<Values>) {
  return Object.keys(definition.fieldLabels) as Path<Values>[];
}

/** Assigns the server's `fieldErrors`, whose keys may be dotted paths, to fields in screen order. */
export function mapServerErrors<Values extends FieldValues>(
  definition: FieldDefinition<Values>,
  fieldErrors: Record<string, string>,
): { name: Path<Values>; message: string }[] {
  const serverErrors = Object.entries(fieldErrors).map(([path, message]) => {
    const [rootName = path] = path.split('.');
    return { name: definition.serverFieldNames?.[rootName] ?? rootName, message };
  });
  return getFieldNames(definition).flatMap((name) => {
    const serverError = serverErrors.find((error) => error.name === name);
    return serverError ? [{ name, message: serverError.message }] : [];
  });
}

/** An optional text field is sent as null when it is blank. */
export function toNullableText(text: string): string | null {
  return text.trim() || null;
}
