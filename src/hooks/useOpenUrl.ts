import { showToast } from '../lib/toast';
import { useServices } from '../services/services';

/** Opens a URL in another app, and tells the user when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  return (url) => {
    links.openUrl(url).catch(() => {
      showToast({ message: 'No app on this phone can open that.', isError: true });
    });
  };
}
