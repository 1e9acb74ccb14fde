import { type Coordinates, MAX_ROUTE_STOPS } from '@hallway/core';
import { useMemo, useState } from 'react';

import type { Exhibition, Route } from '../../../api/types';
import { useLocalNow, useNow } from '../../../hooks/useNow';
import { getLocalDateTime } from '../../../lib/dates';
import { canFitVisit } from '../../../lib/routeSchedule';
import { showToast } from '../../../lib/toast';
import type { Candidate } from './candidates';
import { getMinimumDate, resolveDate } from './dayDefaults';
import {
  addToSelection,
  getDeselectionNotice,
  getPreselection,
  isVisitable,
  type LocalClock,
} from './selection';

export interface BuilderInput {
  candidates: Candidate[];
  sourceRoute: Route | undefined;
  requestedDate: string | undefined;
  shouldPreselect: boolean;
}

export type StopSelection = ReturnType<typeof useStopSelection>;

function getUnvisited(candidates: readonly Candidate[]): Exhibition[] {
  return candidates.flatMap(({ exhibition, isVisited }) => (isVisited ? [] : exhibition));
}

/** The picked or default date. It moves forward when that day ends while the builder is open. */
function useDate({ candidates, requestedDate, shouldPreselect }: BuilderInput, getNow: LocalClock) {
  const today = useLocalNow().date;
  const exhibitions = candidates.map(({ exhibition }) => exhibition);
  const [{ value, notice }, setDate] = useState(() =>
    resolveDate(
      requestedDate,
      shouldPreselect ? getUnvisited(candidates) : exhibitions,
      today,
      getNow,
    ),
  );
  const minimumDate = getMinimumDate(exhibitions, today, getNow);
  return {
    date: value < minimumDate ? minimumDate : value,
    minimumDate,
    dateNotice: value > today ? notice : null,
    setDate: (date: string) => setDate({ value: date, notice: null }),
  };
}

/** What can be selected on `date`, and what is selected at first. A selection changes neither. */
function useDayCandidates(
  { candidates, sourceRoute, shouldPreselect }: BuilderInput,
  date: string,
  position: Coordinates | null,
) {
  const nowMs = useNow();
  return useMemo(() => {
    const getNow = (timeZone: string) => getLocalDateTime(nowMs, timeZone);
    const visitable = candidates.filter(({ exhibition }) => isVisitable(exhibition, date, getNow));
    const fitting = getUnvisited(visitable).filter((exhibition) =>
      canFitVisit(exhibition, date, getNow(exhibition.hall.timeZone)),
    );
    const preselection = shouldPreselect ? getPreselection(fitting, position) : [];
    return {
      visitableIds: new Set(visitable.map(({ exhibition }) => exhibition.id)),
      initialIds: sourceRoute?.exhibitionIds ?? preselection.map(({ id }) => id),
    };
  }, [candidates, sourceRoute, shouldPreselect, date, position, nowMs]);
}

/** The builder's date, and the exhibitions that are selected for it. */
export function useStopSelection(input: BuilderInput, position: Coordinates | null) {
  const { candidates, sourceRoute } = input;
  const nowMs = useNow();
  const getNow = (timeZone: string) => getLocalDateTime(nowMs, timeZone);
  const exhibitions = candidates.map(({ exhibition }) => exhibition);
  const { date, minimumDate, dateNotice, setDate } = useDate(input, getNow);
  // Null until the visitor edits the selection, so that a preselection can follow a late position.
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  const [deselectionNotice, setDeselectionNotice] = useState<string | null>(null);

  const { visitableIds, initialIds } = useDayCandidates(input, date, position);
  const requested = (pickedIds ?? initialIds).flatMap(
    (id) => exhibitions.find((exhibition) => exhibition.id === id) ?? [],
  );
  const selected = requested.filter(({ id }) => visitableIds.has(id));
  const unavailable = requested.filter(({ id }) => !visitableIds.has(id));

  const setSelected = (nextSelected: Exhibition[]) => {
    setPickedIds(nextSelected.map(({ id }) => id));
    setDeselectionNotice(null);
  };
  const selectExhibitions = (additions: Exhibition[]) => {
    const result = addToSelection(selected, additions);
    setSelected(result.selected);
    if (result.refusal !== null) {
      showToast({ message: result.refusal, isError: true });
    }
  };
  const deselectExhibitions = (removals: Exhibition[]) =>
    setSelected(selected.filter((exhibition) => !removals.includes(exhibition)));
  const changeDate = (nextDate: string) => {
    setDate(nextDate);
    // An unedited source route keeps all its stops, so each returns on a date when it is open.
    if (pickedIds !== null || !sourceRoute) {
      const dropped = selected.filter((exhibition) => !isVisitable(exhibition, nextDate, getNow));
      deselectExhibitions(dropped);
      setDeselectionNotice(getDeselectionNotice(dropped, nextDate));
    }
  };

  return {
    date,
    minimumDate,
    notices: [dateNotice, deselectionNotice ?? getDeselectionNotice(unavailable, date)],
    visitableIds,
    initialIds,
    selected,
    isFull: selected.length >= MAX_ROUTE_STOPS,
    changeDate,
    selectExhibitions,
    deselectExhibitions,
  };
}
