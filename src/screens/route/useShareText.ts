import { showToast } from '../../lib/toast';
import { useServices } from '../../services/services';

export function useShareText() {
  const { shareText } = useServices();
  return (content: { title: string; message: string }) => {
    shareText(content).catch(() => {
      showToast({ message: 'Sharing could not be started.', isError: true });
    });
  };
}
