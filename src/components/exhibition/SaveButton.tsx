import type { Exhibition } from '../../api/types';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { IconButton } from '../IconButton';

interface SaveButtonProps {
  exhibition: Exhibition;
  /** Takes over a press, for a caller that must close its modal before sign-in can appear. */
  onPress?: (toggleSaved: () => void) => void;
}

export function SaveButton({ exhibition, onPress }: SaveButtonProps) {
  const { isSaved, toggleSaved } = useSaveToggle(exhibition);
  return (
    <IconButton
      variant="plain"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : 'textMuted'}
      label={`${isSaved ? 'Remove' : 'Add'} ${exhibition.title}`}
      onPress={onPress ? () => onPress(toggleSaved) : toggleSaved}
    />
  );
}
