import { useState } from 'react';

import { useExportDataMutation } from '../../api/accountApi';
import { toApiError } from '../../api/apiError';
import { DetailRow } from '../../components/DetailRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Spinner } from '../../components/Spinner';
import { useShareText } from '../../hooks/useShareText';
import { useSheetState } from '../../hooks/useSheetState';
import { formatCount } from '../../lib/format';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount, signOut } from '../../store/session/sessionThunks';
import {
  selectFollows,
  selectPendingWriteCount,
  selectRoutes,
  selectSavedExhibitions,
} from '../../store/userData/selectors';

export function ExportRow() {
  const shareText = useShareText();
  const [exportData, { isLoading }] = useExportDataMutation();

  const shareData = async () => {
    try {
      const data = await exportData().unwrap();
      shareText({ title: 'My Hallway data', message: JSON.stringify(data) });
    } catch (error) {
      showToast({ message: toApiError(error).message, isError: true });
    }
  };
  if (isLoading) {
    return (
      <DetailRow icon="export-variant" label="Preparing your data">
        <Spinner />
      </DetailRow>
    );
  }
  return (
    <DetailRow icon="export-variant" label="Export my data" onPress={() => void shareData()} />
  );
}

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const pendingWriteCount = useAppSelector(selectPendingWriteCount);
  const { openSheet, sheetProps } = useSheetState();
  const endSession = () => void dispatch(signOut());
  return (
    <>
      <DetailRow
        icon="logout"
        label="Sign out"
        onPress={pendingWriteCount > 0 ? openSheet : endSession}
      />
      <ConfirmSheet
        {...sheetProps}
        title={`Sign out with ${formatCount(pendingWriteCount, 'unsent change')}?`}
        message="Unsent changes stay on this phone, and reach your account only when you sign in here again."
        confirmLabel="Sign out anyway"
        onConfirm={endSession}
      />
    </>
  );
}

export function DeleteDataRow() {
  const dispatch = useAppDispatch();
  const savedCount = useAppSelector((state) => selectSavedExhibitions(state).length);
  const followCount = useAppSelector((state) => selectFollows(state).length);
  const routeCount = useAppSelector((state) => selectRoutes(state).length);
  const { openSheet, sheetProps } = useSheetState();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteData = async () => {
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      showToast({ message: 'Your data has been deleted.' });
    } catch (error) {
      showToast({ message: toApiError(error).message, isError: true });
      setIsDeleting(false);
    }
  };
  if (isDeleting) {
    return (
      <DetailRow icon="trash-can-outline" label="Deleting your data" isDestructive>
        <Spinner color="error" />
      </DetailRow>
    );
  }
  const records = [
    formatCount(savedCount, 'saved exhibition'),
    formatCount(followCount, 'follow'),
    formatCount(routeCount, 'route'),
  ].join(', ');
  return (
    <>
      <DetailRow
        icon="trash-can-outline"
        label="Delete my data"
        isDestructive
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title="Delete your data?"
        message={`This removes your account and email address, ${records} and your notifications, from Hallway and from this phone. You are signed out everywhere. It can’t be undone.`}
        confirmLabel="Delete everything"
        onConfirm={() => void deleteData()}
      />
    </>
  );
}
