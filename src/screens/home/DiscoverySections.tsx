import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { DistrictChips } from '../../components/DistrictChips';
import { SectionHeader } from '../../components/SectionHeader';
import { PosterStrip, PosterStripSkeleton } from './PosterStrip';
import { PromptCard } from './PromptCard';
import type { Discovery } from './useDiscovery';

const MAX_CITY_COUNT = 3;

export function OnNowSection({ discovery }: { discovery: Discovery }) {
  return (
    <>
      <SectionHeader title="On now" meta={discovery.district?.label.toLowerCase()} />
      <OnNowContent discovery={discovery} />
    </>
  );
}

function OnNowContent({ discovery }: { discovery: Discovery }) {
  const navigation = useNavigation();
  const { exhibitions, isFetching, error, refetchDiscovery } = discovery;
  if (exhibitions.length > 0) {
    return (
      <PosterStrip
        items={exhibitions.map((exhibition) => ({ exhibition, subtitle: exhibition.hall.name }))}
      />
    );
  }
  if (isFetching) {
    return <PosterStripSkeleton />;
  }
  if (error) {
    return (
      <Banner
        title="Couldn’t load what’s on"
        message={error.message}
        action={{ label: 'Retry', onPress: refetchDiscovery }}
      />
    );
  }
  return (
    <PromptCard
      icon="compass-outline"
      message="It’s a quiet day in the gallery districts."
      actionLabel="Explore the map"
      onPress={() => {
        navigation.navigate('Tabs', { screen: 'Nearby' });
      }}
    />
  );
}

export function DistrictsSection({ discovery: { cities } }: { discovery: Discovery }) {
  const navigation = useNavigation();
  if (cities.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Busiest districts" meta="open today" />
      <DistrictChips
        cities={cities.slice(0, MAX_CITY_COUNT)}
        onSelect={({ id }) => {
          navigation.navigate('Tabs', { screen: 'Nearby', params: { districtId: id } });
        }}
      />
    </>
  );
}
