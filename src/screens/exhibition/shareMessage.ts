import type { Exhibition } from '../../api/types';
import { formatDate } from '../../lib/dates';
import { buildDeepLink } from '../../lib/deepLinks';
import { formatArtistNames } from '../../lib/format';

/** The recipient may not have Hallway, so the text is complete without its link. */
export function buildShareMessage(exhibition: Exhibition): string {
  const { id, title, artists, hall, startDate, endDate } = exhibition;
  return [
    title,
    formatArtistNames(artists),
    `${formatDate(startDate, 'withYear')} – ${formatDate(endDate, 'withYear')}`,
    `${hall.name}, ${hall.address}`,
    buildDeepLink({ recordType: 'exhibition', id }),
  ].join('\n');
}
