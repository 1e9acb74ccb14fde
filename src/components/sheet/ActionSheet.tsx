import { CardList } from '../Card';
import { DetailRow } from '../DetailRow';
import type { IconName } from '../Icon';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  actions: SheetAction[];
  onClose: () => void;
}

function getActionIcon(isSelected: boolean | undefined): IconName | null {
  if (isSelected === undefined) {
    return null;
  }
  return isSelected ? 'radiobox-marked' : 'radiobox-blank';
}

/** A menu. Choosing an action closes the sheet, then runs the action. */
export function ActionSheet({ message, actions, ...sheetProps }: ActionSheetProps) {
  const { closeAndRun, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onHidden={runPendingAction}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <CardList>
        {actions.map(({ onPress, isSelected, ...rowProps }, index) => (
          <DetailRow
            key={index}
            {...rowProps}
            accessibilityLabel={isSelected ? `${rowProps.label}, selected` : undefined}
            actionIconColor={isSelected ? 'primary' : 'outline'}
            actionIcon={getActionIcon(isSelected)}
            onPress={() => {
              closeAndRun(onPress);
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
