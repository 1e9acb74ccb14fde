import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { useActionAfterClose } from '../../../components/sheet/useActionAfterClose';
import { Text } from '../../../components/Text';
import type { MergeResult } from './mergeValues';

interface ConflictSheetProps<Values> {
  noun: string;
  fieldLabels: Record<keyof Values, string>;
  merge: MergeResult<Values>;
  onSave: () => void;
  onDiscard: () => void;
}

/** Opens when it mounts. Closing it leaves the merged values in the form, for review. */
export function ConflictSheet<Values>({
  noun,
  fieldLabels,
  merge: { remoteFieldNames, conflictingFieldNames },
  onSave,
  onDiscard,
}: ConflictSheetProps<Values>) {
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const { closeAndRun, runPendingAction } = useActionAfterClose(closeSheet);
  const formatLabels = (names: (keyof Values)[]) =>
    names.map((name) => fieldLabels[name]).join(', ');

  return (
    <Sheet
      isVisible={isVisible}
      title="Changed by someone else"
      onClose={closeSheet}
      onHidden={runPendingAction}
      actions={[
        <Button key="review" variant="secondary" label="Review first" onPress={closeSheet} />,
        <Button key="save" label="Save my changes" onPress={() => closeAndRun(onSave)} />,
      ]}
    >
      <Text color="textSecondary">
        Another editor saved this {noun} first. What you typed is still here.
      </Text>
      {remoteFieldNames.length > 0 && (
        <Banner
          tone="positive"
          icon="call-merge"
          title={`They changed: ${formatLabels(remoteFieldNames)}`}
          message="Your form now includes this."
        />
      )}
      {conflictingFieldNames.length > 0 && (
        <Banner
          icon="alert-outline"
          title={`You both changed: ${formatLabels(conflictingFieldNames)}`}
          message="Saving replaces theirs with yours."
        />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="restore"
        label="Discard mine and use theirs"
        onPress={() => closeAndRun(onDiscard)}
      />
    </Sheet>
  );
}
