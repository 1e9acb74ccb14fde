import { type Coordinates, MAX_ROUTE_STOPS } from '@hallway/core';
import { useMemo, useState } from 'react';

import type { Exhibition, Route } from '../../../api/types';
import { useLocalNow, useNow } from '../../../hooks/useNow';
import { getLocalDateTime } from '../../../lib/dates';
import { showToast } from '../../../lib/toast';
import type { Candidate } from './candidates';
import { resolveDate } from './dayDefaults';
import { addToSelection, getDeselectionNotice, getPreselection, isVisitable } from './selection';

export interface BuilderInput {
  candidates: Candidate[];
  sourceRoute: Route | undefined;
  requestedDate: string | undefined;
  shouldPreselect: boolean;
}

export type StopSelection = ReturnType<typeof useStopSelection>;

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
    const unvisited = visitable.flatMap(({ exhibition, isVisited }) =>
      isVisited ? [] : exhibition,
    );
    const preselection = shouldPreselect ? getPreselection(unvisited, position) : [];
    return {
      visitableIds: new Set(visitable.map(({ exhibition }) => exhibition.id)),
      initialIds: sourceRoute?.exhibitionIds ?? preselection.map(({ id }) => id),
    };
  }, [candidates, sourceRoute, shouldPreselect, date, position, nowMs]);
}

/** The builder's date, and the exhibitions that are selected for it. */
export function useStopSelection(input: BuilderInput, position: Coordinates | null) {
  const { candidates, sourceRoute, requestedDate } = input;
  const nowMs = useNow();
  const getNow = (timeZone: string) => getLocalDateTime(nowMs, timeZone);
  const today = useLocalNow().date;
  const exhibitions = candidates.map(({ exhibition }) => exhibition);
  const [{ value: date, notice: dateNotice }, setDate] = useState(() =>
    resolveDate(requestedDate, exhibitions, today, getNow),
  );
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
    setDate({ value: nextDate, notice: null });
    // An unedited source route keeps all its stops, so each returns on a date when it is open.
    if (pickedIds !== null || !sourceRoute) {
      const dropped = selected.filter((exhibition) => !isVisitable(exhibition, nextDate, getNow));
      deselectExhibitions(dropped);
      setDeselectionNotice(getDeselectionNotice(dropped, nextDate));
    }
  };

  return {
    date,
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
