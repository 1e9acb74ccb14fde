import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useGetEditorHallQuery } from '../../../api/editorApi';
import type { Hall } from '../../../api/types';
import type { ExhibitionValues } from './exhibitionValues';

/**
 * The form holds only `hallId`, so that editing the hall, to place its pin for example, shows here
 * without dirtying the form. The remembered record fills in while the current one loads.
 */
export function useSelectedHall(control: Control<ExhibitionValues>, initialHall: Hall | undefined) {
  const hallId = useWatch({ control, name: 'hallId' });
  const [rememberedHall, setFallbackHall] = useState(initialHall);
  const { currentData } = useGetEditorHallQuery(hallId || skipToken);
  const hall = currentData ?? (rememberedHall?.id === hallId ? rememberedHall : undefined);
  return { hall, setFallbackHall };
}
