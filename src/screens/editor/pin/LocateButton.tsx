import { Spinner } from '../../../components/Spinner';
import { TextButton } from '../../../components/TextButton';

export function LocateButton({
  isLocating,
  onPress,
}: {
  isLocating: boolean;
  onPress: () => void;
}) {
  return isLocating ? (
    <Spinner label="Locating" />
  ) : (
    <TextButton variant="bodyStrong" label="Locate" onPress={onPress} />
  );
}
