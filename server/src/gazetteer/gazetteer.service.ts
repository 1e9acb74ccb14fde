import { Injectable } from '@nestjs/common';
import findTimeZone from '@photostructure/tz-lookup';

import type { GeocodeResult } from './dto/geocode.dto';
import { GazetteerRepository } from './gazetteer.repository';
import type { Location } from './gazetteer.types';
import { type Token, tokenizeAddress } from './matching/address-tokens';
import { isInQueriedArea, matchHall, matchImportedAddress } from './matching/known-addresses';
import { getPhrases, type NameMatch } from './matching/phrases';
import { selectEntries } from './matching/select-entries';
import { findStreetLine, getStreetKeys, type StreetLine } from './matching/street-line';

const MAX_RESULT_COUNT = 8;

/** The exact addresses, else the closest neighbor on the street, else the bundled entries. */
function selectLocations(knownLocations: Location[], entryLocations: Location[]): Location[] {
  const exactLocations = knownLocations.filter((location) => location.precision === 'address');
  if (exactLocations.length > 0) return exactLocations;
  return knownLocations.length > 0 ? knownLocations.slice(0, 1) : entryLocations;
}

function removeRepeatedLabels(locations: Location[]): Location[] {
  const labels = locations.map((location) => location.label);
  return locations.filter((location, index) => labels.indexOf(location.label) === index);
}

@Injectable()
export class GazetteerService {
  constructor(private readonly repository: GazetteerRepository) {}

  /** Returns the locations of the best precision that any source has for the address. */
  async geocodeAddress(address: string): Promise<GeocodeResult[]> {
    const tokens = tokenizeAddress(address);
    const matches = await this.findNameMatches(tokens);
    const entries = selectEntries(tokens, matches);
    const line = findStreetLine(tokens, matches, entries);
    const knownLocations = line ? await this.findKnownLocations(address, line) : [];

    const locations = selectLocations(
      knownLocations.filter((location) => isInQueriedArea(location, tokens, entries)),
      entries.map(({ label, lat, lng, kind }) => ({ label, lat, lng, precision: kind })),
    );
    return removeRepeatedLabels(locations)
      .slice(0, MAX_RESULT_COUNT)
      .map((location) => ({ ...location, timeZone: findTimeZone(location.lat, location.lng) }));
  }

  private async findNameMatches(tokens: Token[]): Promise<NameMatch[]> {
    const phrases = getPhrases(tokens);
    const rows = await this.repository.findEntries([...new Set(phrases.map(({ key }) => key))]);
    return rows.flatMap(({ phraseKey, similarity, ...entry }) =>
      phrases
        .filter((phrase) => phrase.key === phraseKey)
        .map((phrase) => ({ ...phrase, entry, similarity })),
    );
  }

  /** Halls and imported addresses on a street of this name, in any city. */
  private async findKnownLocations(address: string, line: StreetLine): Promise<Location[]> {
    const [halls, importedAddresses] = await Promise.all([
      this.repository.findHallAddresses(address),
      this.repository.findImportedAddresses(getStreetKeys(line), line.houseNumber ?? ''),
    ]);
    return [
      ...halls.flatMap((hall) => matchHall(hall, line) ?? []),
      ...importedAddresses.map((imported) => matchImportedAddress(imported, line)),
    ];
  }
}
