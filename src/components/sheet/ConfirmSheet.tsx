import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. Confirming closes the sheet, then calls `onConfirm`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { closeAndRun, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      onHidden={runPendingAction}
      actions={[
        <Button
          key="cancel"
          variant="secondary"
          label={cancelLabel}
          onPress={sheetProps.onClose}
        />,
        <Button
          key="confirm"
          variant="destructive"
          label={confirmLabel}
          onPress={() => {
            closeAndRun(onConfirm);
          }}
        />,
      ]}
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
