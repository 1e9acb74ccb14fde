import type { ReactNode } from 'react';

import type { Exhibition } from '../../api/types';
import { useLocalNow } from '../../hooks/useNow';
import { formatShortDate } from '../../lib/dates';
import { getEndingTag, getStatusTag } from '../../lib/statusTags';
import { Tag, TagGroup } from '../Tag';
import { Text } from '../Text';

interface StatusTagsProps {
  exhibition: Exhibition;
  /** Defaults to the hall's current date. */
  date?: string;
  /** Further tags. */
  children?: ReactNode;
}

export function StatusTags({ exhibition, date, children }: StatusTagsProps) {
  const hallNow = useLocalNow(exhibition.hall.timeZone);
  const effectiveDate = date ?? hallNow.date;
  const { published, startDate, endDate } = exhibition;
  const isUpcoming = published && effectiveDate < startDate;
  const isRunning = published && !isUpcoming && effectiveDate <= endDate;
  const endingTag = isRunning && getEndingTag(endDate, hallNow.date);
  return (
    <TagGroup>
      <Tag {...getStatusTag(exhibition, effectiveDate, hallNow)} />
      {endingTag && <Tag {...endingTag} />}
      {isUpcoming && (
        <Text variant="meta">from {formatShortDate(startDate, hallNow.date).toLowerCase()}</Text>
      )}
      {children}
    </TagGroup>
  );
}
