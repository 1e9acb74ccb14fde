import type { Exhibition } from '../../api/types';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { IconButton } from '../IconButton';

export function SaveButton({ exhibition }: { exhibition: Exhibition }) {
  const { isSaved, toggleSaved } = useSaveToggle(exhibition);
  return (
    <IconButton
      variant="plain"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : 'textMuted'}
      label={`${isSaved ? 'Remove' : 'Add'} ${exhibition.title}`}
      onPress={toggleSaved}
    />
  );
}
