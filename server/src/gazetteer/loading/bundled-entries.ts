import type { GazetteerEntry, LocatedEntry, QualifierEntry } from '../gazetteer.types';
import { GENERIC_WORDS, getNameKey } from '../matching/address-tokens';
import type { BundledFiles } from './bundled-files';

type UnnamedEntry = Omit<QualifierEntry, 'nameKey'> | Omit<LocatedEntry, 'nameKey'>;

const COUNTRY_NAME_LOCALES = ['en', 'ko', 'ja', 'de', 'fr', 'es', 'it', 'nl', 'pt'];

const splitAliases = (aliases = '') => aliases.split('|').filter(Boolean);

/** One entry per distinct name. Towns called Street or West would match most addresses. */
function createEntries(entry: UnnamedEntry, names: string[]): GazetteerEntry[] {
  return [...new Set(names.map(getNameKey))]
    .filter((nameKey) => nameKey !== '' && !GENERIC_WORDS.has(nameKey))
    .map((nameKey) => ({ nameKey, ...entry }));
}

function createQualifierEntries(files: BundledFiles): GazetteerEntry[] {
  const aliasesByCode = new Map(files.areaAliases.map(({ code, aliases }) => [code, aliases]));
  const createArea = (kind: QualifierEntry['kind'], code: string, names: string[]) =>
    createEntries(
      { kind, areaPath: code.replace('.', '/'), label: names[0] ?? code, isMajor: false },
      [...names, ...splitAliases(aliasesByCode.get(code))],
    );

  const countryNames = COUNTRY_NAME_LOCALES.map(
    (locale) => new Intl.DisplayNames(locale, { type: 'region' }),
  );
  const countries = [...new Set(files.cities.map((city) => city.country))].flatMap((code) =>
    createArea(
      'country',
      code,
      countryNames.map((names) => names.of(code) ?? code),
    ),
  );
  // GeoNames' codes for the states of the US are also their postal abbreviations.
  const regions = files.regions.flatMap(({ code, name }) =>
    createArea('region', code, code.startsWith('US.') ? [name, code.slice('US.'.length)] : [name]),
  );
  return [...countries, ...regions];
}

function createCityEntries(files: BundledFiles, qualifiers: GazetteerEntry[]): GazetteerEntry[] {
  const labelByPath = new Map(qualifiers.map((area) => [area.areaPath, area.label]));
  const aliasesByCity = new Map(
    files.majorCities.map(({ region, name, aliases }) => [`${region}/${name}`, aliases]),
  );
  return files.cities.flatMap(({ name, lat, lng, country, admin1 }) => {
    const aliases = aliasesByCity.get(`${country}.${admin1}/${name}`);
    const isMajor = aliases !== undefined;
    const region = isMajor ? undefined : labelByPath.get(`${country}/${admin1}`);
    const entry: UnnamedEntry = {
      kind: 'city',
      areaPath: `${country}/${admin1}/${name.replaceAll('/', '-')}`,
      label: [name, region, labelByPath.get(country)].filter(Boolean).join(', '),
      lat: Number(lat),
      lng: Number(lng),
      isMajor,
    };
    return createEntries(entry, [name, ...splitAliases(aliases)]);
  });
}

function createDistrictEntries(files: BundledFiles): GazetteerEntry[] {
  return files.districts.flatMap(({ city, district, street, aliases, lat, lng }) => {
    const region = files.majorCities.find(({ name }) => name === city)?.region;
    if (!region) throw new Error(`districts.csv names ${city}, which major-cities.csv lacks`);

    const areaNames = [city, ...district.split('/'), street].filter(Boolean);
    const entry: UnnamedEntry = {
      kind: street ? 'street' : 'district',
      areaPath: [...region.split('.'), ...areaNames].join('/'),
      label: areaNames.toReversed().join(', '),
      lat: Number(lat),
      lng: Number(lng),
      isMajor: true,
    };
    return createEntries(entry, [...areaNames.slice(-1), ...splitAliases(aliases)]);
  });
}

export function createBundledEntries(files: BundledFiles): GazetteerEntry[] {
  const qualifiers = createQualifierEntries(files);
  return [...qualifiers, ...createCityEntries(files, qualifiers), ...createDistrictEntries(files)];
}
