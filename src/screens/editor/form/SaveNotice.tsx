import { StyleSheet } from 'react-native';

import type { ApiError } from '../../../api/apiError';
import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectIsOffline } from '../../../store/connectivity/connectivitySlice';
import { useAppSelector } from '../../../store/hooks';
import { SCREEN_MARGIN } from '../../../theme/metrics';

const OFFLINE_MESSAGE = 'Saving needs a connection. What you typed stays here.';

function getFailureMessage(error: ApiError, isOffline: boolean, isNew: boolean): string {
  // Repeating an update is safe, but repeating a create that timed out can make a duplicate.
  if (error.kind === 'timeout' && isNew) {
    return 'Hallway didn’t answer in time. If you save again, check the list for a duplicate.';
  }
  if (!error.isConnectionError) return error.message;
  return isOffline ? OFFLINE_MESSAGE : 'You’re back online. Save again.';
}

/** Explains a failed save that concerns no single field, or warns that saving is unavailable. */
export function SaveNotice({ error, isNew }: { error: ApiError | null; isNew: boolean }) {
  const isOffline = useAppSelector(selectIsOffline);
  const failureMessage = error ? getFailureMessage(error, isOffline, isNew) : undefined;
  useAnnouncement(failureMessage && `Not saved. ${failureMessage}`);
  if (error) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title="Not saved"
        message={failureMessage}
        style={styles.notice}
      />
    );
  }
  return (
    isOffline && <Banner icon="cloud-off-outline" message={OFFLINE_MESSAGE} style={styles.notice} />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginTop: 8, marginBottom: 10 },
});
