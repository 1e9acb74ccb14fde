import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { showToast } from '../../../lib/toast';
import { ConflictSheet } from './ConflictSheet';
import { FormScrollView } from './FormScrollView';
import { SaveNotice } from './SaveNotice';
import type { RecordForm } from './useRecordForm';

interface FormLayoutProps<Stored, Values extends FieldValues> {
  recordForm: RecordForm<Stored, Values>;
  getSavedMessage: (record: Stored) => string;
  /** Replaces going back after a save. */
  onSaved?: (record: Stored) => void;
  subtitle?: string;
  saveLabel?: string;
  /** Shown beside the save button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

export function FormLayout<Stored, Values extends FieldValues>({
  recordForm,
  getSavedMessage,
  onSaved,
  subtitle = 'editor console',
  saveLabel = `Save ${recordForm.definition.noun}`,
  secondaryAction,
  children,
}: FormLayoutProps<Stored, Values>) {
  const { form, definition, isNew, submitResult, savedRecord, submitForm } = recordForm;
  const { noun, fieldLabels } = definition;
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  const closeForm = useEffectEvent((record: Stored) => {
    showToast({ message: getSavedMessage(record) });
    if (onSaved) onSaved(record);
    else navigation.goBack();
  });
  // An effect, because the screen can close only after LeaveGuard has rendered as inactive.
  useEffect(() => {
    if (savedRecord) closeForm(savedRecord);
  }, [savedRecord]);

  return (
    <Screen>
      <ScreenHeader hasBackButton title={`${isNew ? 'New' : 'Edit'} ${noun}`} subtitle={subtitle} />
      <FormScrollView firstError={submitResult?.status === 'invalid' ? submitResult : null}>
        {/* A reset also discards the inputs' own state, such as a map's camera. */}
        <Fragment key={recordForm.resetCount}>{children}</Fragment>
      </FormScrollView>
      <SaveNotice
        error={submitResult?.status === 'failed' ? submitResult.error : null}
        isNew={isNew}
      />
      <ActionBar>
        {secondaryAction}
        <Button
          label={saveLabel}
          isLoading={isSubmitting || savedRecord !== null}
          onPress={submitForm}
        />
      </ActionBar>
      <LeaveGuard noun={noun} isActive={isDirty && !savedRecord} />
      {submitResult?.status === 'conflict' && (
        <ConflictSheet
          noun={noun}
          fieldLabels={fieldLabels}
          merge={submitResult.merge}
          onSave={submitForm}
          onDiscard={recordForm.discardChanges}
        />
      )}
    </Screen>
  );
}
