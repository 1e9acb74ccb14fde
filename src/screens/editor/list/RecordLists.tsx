import { useNavigation } from '@react-navigation/native';

import {
  useListEditorArtistsInfiniteQuery,
  useListEditorDistrictsInfiniteQuery,
  useListEditorHallsInfiniteQuery,
} from '../../../api/editorApi';
import { PagedList } from './PagedList';
import { ArtistRow, DistrictRow, HallRow } from './rows';

export function HallList({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useListEditorHallsInfiniteQuery({ q: searchText })}
      pluralNoun="halls"
      searchText={searchText}
      emptyMessage="Add a hall with its address and hours, and it can hold exhibitions."
      renderRow={(hall) => (
        <HallRow hall={hall} onPress={() => navigation.navigate('HallForm', { hallId: hall.id })} />
      )}
    />
  );
}

export function ArtistList({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useListEditorArtistsInfiniteQuery({ q: searchText })}
      pluralNoun="artists"
      searchText={searchText}
      emptyMessage="Add one here, or while you write an exhibition."
      renderRow={(artist) => (
        <ArtistRow
          artist={artist}
          onPress={() => navigation.navigate('ArtistForm', { artistId: artist.id })}
        />
      )}
    />
  );
}

export function DistrictList({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useListEditorDistrictsInfiniteQuery({ q: searchText })}
      pluralNoun="districts"
      searchText={searchText}
      emptyMessage="A district gives visitors somewhere to go when nothing is nearby."
      renderRow={(district) => (
        <DistrictRow
          district={district}
          onPress={() => navigation.navigate('DistrictForm', { districtId: district.id })}
        />
      )}
    />
  );
}
