import type { Exhibition } from '../../api/types';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Toggle } from '../../components/Toggle';
import { formatShortDate, getLocalDateTime } from '../../lib/dates';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSavedExhibition } from '../../store/userData/selectors';
import { markVisited, unmarkVisited } from '../../store/userData/writeThunks';

/** The visited mark belongs to the saved record, so an unsaved exhibition has none. */
export function VisitedCard({ exhibition, today }: { exhibition: Exhibition; today: string }) {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => selectSavedExhibition(state, exhibition.id));
  if (!saved) {
    return null;
  }
  const visitDate =
    saved.visitedAt && getLocalDateTime(Date.parse(saved.visitedAt), exhibition.hall.timeZone).date;
  return (
    <Card>
      <DetailRow
        icon={visitDate ? 'eye-check-outline' : 'eye-outline'}
        label={visitDate ? `Visited on ${formatShortDate(visitDate, today)}` : 'Visited'}
      >
        <Toggle
          label="Visited"
          isOn={saved.visitedAt !== null}
          onChange={(isVisited) => {
            dispatch(isVisited ? markVisited(exhibition) : unmarkVisited(exhibition.id));
          }}
        />
      </DetailRow>
    </Card>
  );
}
