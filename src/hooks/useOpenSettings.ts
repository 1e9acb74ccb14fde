import { showToast } from '../lib/toast';
import { useServices } from '../services/services';

/** Opens the system's settings for the app, and tells the user when that fails. */
export function useOpenSettings(): () => void {
  const { location } = useServices();
  return () => {
    location.openSettings().catch(() => {
      showToast({ message: 'Settings could not be opened.', isError: true });
    });
  };
}
