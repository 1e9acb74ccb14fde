import { formatCount } from '../../../lib/format';
import { showToast } from '../../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { getTimestamp } from '../../../store/timestamp';
import { selectSavedExhibition } from '../../../store/userData/selectors';
import { markVisited, unmarkVisited } from '../../../store/userData/writeThunks';
import type { Checkpoint, FinishedStop } from '../../../store/walk/walkSchema';
import {
  walkBreakEnded,
  walkFinishedEarly,
  walkReplanned,
  walkRestored,
  walkStopFinished,
} from '../../../store/walk/walkSlice';
import { getHallStartPoint } from '../startPoint';
import { replanWalk, type WalkProgress, type WalkSituation } from './walkProgress';

/** Every action offers Undo, because it is easy to mistap while walking. */
export function useWalkActions(situation: WalkSituation, progress: WalkProgress) {
  const { walk, nextExhibition, time } = situation;
  const dispatch = useAppDispatch();
  const wasVisited = useAppSelector((state) =>
    Boolean(selectSavedExhibition(state, nextExhibition.id)?.visitedAt),
  );
  const currentCheckpoint = { point: progress.origin.point, time };

  const showUndoToast = (message: string, onUndo?: () => void) => {
    const undoAction = () => {
      dispatch(walkRestored(walk));
      onUndo?.();
    };
    showToast({ message, action: { label: 'Undo', onPress: undoAction } });
  };
  const finishStop = (outcome: FinishedStop['outcome'], checkpoint: Checkpoint) => {
    const finishedAt = dispatch(getTimestamp());
    dispatch(
      walkStopFinished({ exhibitionId: nextExhibition.id, outcome, finishedAt, checkpoint }),
    );
  };

  return {
    completeStop: () => {
      dispatch(markVisited(nextExhibition));
      finishStop('completed', { point: getHallStartPoint(nextExhibition.hall), time });
      showUndoToast(`Visited “${nextExhibition.title}”`, () => {
        if (!wasVisited) {
          dispatch(unmarkVisited(nextExhibition.id));
        }
      });
    },
    skipStop: () => {
      finishStop('skipped', currentCheckpoint);
      showUndoToast(`Skipped “${nextExhibition.title}”`);
    },
    endBreak: () => {
      dispatch(walkBreakEnded(currentCheckpoint));
      showUndoToast('Break ended');
    },
    skipBreak: () => {
      dispatch(walkBreakEnded(walk.checkpoint));
      showUndoToast('Break skipped');
    },
    replanFromHere: () => {
      const walkPlan = replanWalk(situation);
      dispatch(walkReplanned({ ...walkPlan, replannedAt: dispatch(getTimestamp()) }));
      const droppedCount = walk.remainingExhibitionIds.length - walkPlan.plan.stops.length;
      showUndoToast(
        droppedCount > 0
          ? `Replanned without ${formatCount(droppedCount, 'stop')} that won’t fit`
          : 'Replanned with every stop',
      );
    },
    finishEarly: () => {
      dispatch(walkFinishedEarly(dispatch(getTimestamp())));
      showUndoToast('Walk finished');
    },
  };
}
