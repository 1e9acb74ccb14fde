import { STATUS_LABELS } from '@hallway/core';
import { StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../api/types';
import { Banner } from '../../components/Banner';
import { ExpandableText } from '../../components/detail/ExpandableText';
import { Overline } from '../../components/detail/Overline';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { Title } from '../../components/Title';
import { useLocalNow } from '../../hooks/useNow';
import { formatDateRange } from '../../lib/dates';
import { getEndingTag } from '../../lib/statusTags';
import { CreditChips } from './CreditChips';
import { DayBadge } from './DayBadge';
import { VisitCard } from './VisitCard';
import { VisitedCard } from './VisitedCard';

/** In characters. A longer title is set smaller, so that it does not fill the screen. */
const MAX_DISPLAY_TITLE_LENGTH = 48;

interface ExhibitionContentProps {
  exhibition: Exhibition;
  initialDate?: string;
  isRefreshing: boolean;
}

export function ExhibitionContent({
  exhibition,
  initialDate,
  isRefreshing,
}: ExhibitionContentProps) {
  const { title, startDate, endDate, description, published } = exhibition;
  const today = useLocalNow(exhibition.hall.timeZone).date;
  const endingTag = published && startDate <= today && getEndingTag(endDate, today);
  return (
    <View style={styles.content}>
      <View>
        <View style={styles.dates}>
          <Overline text={formatDateRange(startDate, endDate, today)} isRefreshing={isRefreshing} />
          {endingTag && <Tag {...endingTag} />}
        </View>
        <Title variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'section' : 'display'}>
          {title}
        </Title>
      </View>
      <CreditChips exhibition={exhibition} />
      {published ? (
        <DayBadge exhibition={exhibition} initialDate={initialDate} />
      ) : (
        <Banner
          icon="eye-off-outline"
          title={STATUS_LABELS.unlisted}
          message="This exhibition was withdrawn. Check with the hall before you go."
        />
      )}
      <VisitCard exhibition={exhibition} today={today} />
      <VisitedCard exhibition={exhibition} today={today} />
      {description !== '' && (
        <View style={styles.about}>
          <SectionHeader title="About" />
          <ExpandableText text={description} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  about: { marginTop: -12 },
});
