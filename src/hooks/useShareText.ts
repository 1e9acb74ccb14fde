import { showToast } from '../lib/toast';
import { type Services, useServices } from '../services/services';

/** Opens the system share sheet, and tells the user when that fails. */
export function useShareText(): (content: Parameters<Services['shareText']>[0]) => void {
  const { shareText } = useServices();
  return (content) => {
    shareText(content).catch(() => {
      showToast({ message: 'Sharing didn’t work. Please try again.', isError: true });
    });
  };
}
