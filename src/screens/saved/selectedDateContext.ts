import { createContext } from 'react';

/** Only a row's status tags read the date, so a date change re-renders neither list nor rows. */
export const SelectedDateContext = createContext<string | undefined>(undefined);
