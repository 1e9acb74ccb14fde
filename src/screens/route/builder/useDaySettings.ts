import { type DayOptions, DEFAULT_VISIT_MINUTES, validateDayOptions } from '@hallway/core';
import { useState } from 'react';

import type { Route } from '../../../api/types';
import { useLocalNow } from '../../../hooks/useNow';
import type { UserLocation } from '../../../hooks/useUserLocation';
import { filterStopOptions } from '../../../store/userData/routes';
import { CURRENT_LOCATION_LABEL } from '../startPoint';
import { resolveStartPoint, resolveStartTime, type StartChoice } from './dayDefaults';
import type { StopSelection } from './useStopSelection';

interface PickedSettings extends Omit<DayOptions, 'date' | 'startTime' | 'startPoint'> {
  startTime: string | null;
  startChoice: StartChoice;
}

export type DaySettings = ReturnType<typeof useDaySettings>;

function getInitialSettings(sourceRoute: Route | undefined): PickedSettings {
  if (!sourceRoute) {
    return { startTime: null, startChoice: null, visitMinutes: DEFAULT_VISIT_MINUTES };
  }
  const { startTime, startPoint, visitMinutes, stopOptions, finishTime, breakOptions } =
    sourceRoute;
  return {
    startTime,
    startChoice: startPoint.label === CURRENT_LOCATION_LABEL ? null : startPoint,
    visitMinutes,
    // A booked entry is valid only on the source route's date.
    stopOptions: stopOptions.map(({ entryTime, ...otherOptions }) => otherOptions),
    finishTime,
    breakOptions,
  };
}

/** The day's options: what the visitor picked, completed by the defaults. */
export function useDaySettings(
  sourceRoute: Route | undefined,
  { date, selected }: StopSelection,
  location: UserLocation,
) {
  const [settings, setSettings] = useState(() => getInitialSettings(sourceRoute));
  const halls = selected.map(({ hall }) => hall);
  const deviceNow = useLocalNow();
  const hallNow = useLocalNow(halls[0]?.timeZone);

  const { startChoice, ...pickedOptions } = settings;
  const startTime = resolveStartTime(settings.startTime, date, hallNow);
  const startPoint = resolveStartPoint(startChoice, location, halls);
  const options = {
    ...pickedOptions,
    date,
    startTime: startTime.value,
    stopOptions: filterStopOptions(settings.stopOptions, selected),
  };
  const timeZoneNotice =
    hallNow.time === deviceNow.time
      ? null
      : `Times are local to the halls, where it is ${hallNow.time} now.`;

  return {
    options,
    startPoint: startPoint.value,
    errors: validateDayOptions(options),
    notices: [startTime.notice, startPoint.notice, timeZoneNotice],
    changeSettings: (changes: Partial<PickedSettings>) => setSettings({ ...settings, ...changes }),
  };
}
