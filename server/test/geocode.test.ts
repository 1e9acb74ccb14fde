import { beforeEach, describe, expect, it } from 'vitest';

import { GazetteerService } from '../src/gazetteer/gazetteer.service';
import { loadBundledGazetteer } from '../src/gazetteer/loading/load-bundled-gazetteer';
import { createHall } from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();

const geocodeAddress = (address: string) => api.get(GazetteerService).geocodeAddress(address);

beforeEach(() => api.database.query('TRUNCATE hall CASCADE'));

describe('GET /geocode', () => {
  it('returns coordinates, time zone and precision to an editor', async () => {
    const { token } = await api.signIn({ isEditor: true });

    const response = await api.request('get', '/geocode', token).query({ address: '삼청로 30' });

    expect(response.body).toEqual({
      items: [
        {
          label: 'Samcheong-ro, Jongno-gu, Seoul',
          lat: 37.581,
          lng: 126.981,
          timeZone: 'Asia/Seoul',
          precision: 'street',
        },
      ],
    });
  });

  it('refuses a visitor', async () => {
    const { token } = await api.signIn();

    await api.request('get', '/geocode?address=Paris', token).expect(403);
  });

  it('refuses an empty address', async () => {
    const { token } = await api.signIn({ isEditor: true });

    await api.request('get', '/geocode?address=', token).expect(400);
  });
});

describe('the bundled gazetteer', () => {
  it.each([
    ['서울특별시 종로구 북촌로5나길 90(삼청동)', 'street', 'Bukchon-ro, Jongno-gu, Seoul'],
    ['30 Samcheong-ro, Jongno-gu, Seoul 03062', 'street', 'Samcheong-ro, Jongno-gu, Seoul'],
    ['서울 중구 세종대로 99', 'street', 'Sejong-daero, Jung-gu, Seoul'],
    ['서울 강서구 남부순환로 10', 'district', 'Gangseo-gu, Seoul'],
    ['부산광역시 중구 중앙대로 2', 'city', 'Busan, South Korea'],
    [
      '555 W 24th St, New York, NY',
      'street',
      'West 24th Street, Chelsea, Manhattan, New York City',
    ],
    ['555 W 124th St, New York, NY', 'city', 'New York City, United States'],
    ['1 Elm St, Buffalo, New York', 'city', 'Buffalo, New York, United States'],
    ['22 Cork St, London W1S 3NG, UK', 'street', 'Cork Street, Mayfair, London'],
    ['22 Cork St, London, Ontario', 'city', 'London, Ontario, Canada'],
    ['20 Dean Street, Soho W1D 3RY', 'district', 'Soho, London'],
    ['1 Bow Churchyard London EC4M 9DQ', 'city', 'London, United Kingdom'],
    ['22 Cork St, London (2nd floor)', 'street', 'Cork Street, Mayfair, London'],
    ['555 W24th St, New York', 'street', 'West 24th Street, Chelsea, Manhattan, New York City'],
    ['Place Georges-Pompidou, Paris 4ème', 'city', 'Paris, France'],
    ['261 bd Raspail 75014 PARIS CEDEX 14', 'street', 'Boulevard Raspail, Montparnasse, Paris'],
    ['Badstraße 5, 13357 Berlin-Gesundbrunnen', 'city', 'Berlin, Germany'],
    ['12, rue de Rome, 75008 Paris', 'city', 'Paris, France'],
    ['Augustrasse 69 Berlin', 'street', 'Auguststraße, Mitte, Berlin'],
    ['東京都港区六本木6-10-1', 'district', 'Roppongi, Minato, Tokyo'],
    ['Via Brera, 28, 20121 Milano MI, Italy', 'city', 'Milan, Italy'],
    ['Museumstraat 1, 1071 XX Amsterdam', 'city', 'Amsterdam, Netherlands'],
  ])('resolves %s to the %s %s', async (address, precision, label) => {
    expect(await geocodeAddress(address)).toMatchObject([{ label, precision }]);
  });

  it.each([
    ['an unknown town', '12 Victoria Street, Nowhereville'],
    ['a street named after a city', '12 Rue de Rome'],
    ['a city in the wrong country', 'Berlin, Peru'],
    ['a region that is also a town elsewhere', 'Nowhereville, Texas'],
    ['a name shared across countries', '1 Mill Road, Cambridge'],
    ['a district name in an unknown city', '없는시 중구 세종대로 1'],
    ['a known street in an unknown town of its country', '22 Cork Street, Nowhereville, UK'],
    ['a foreign namesake before a UK postcode', '1 Victoria Street, Victoria SW1H 0ET'],
    ['a district name after another city', 'Marktplatz 1, Stuttgart, Mitte'],
    ['punctuation alone', '?!'],
  ])('returns nothing for %s', async (_, address) => {
    expect(await geocodeAddress(address)).toEqual([]);
  });

  it('is not loaded again while its files are unchanged', async () => {
    const getTransactionId = () => api.database.queryOne('SELECT xmin FROM gazetteer_version');
    const expected = await getTransactionId();

    await loadBundledGazetteer(api.databaseUrl);

    expect(await getTransactionId()).toEqual(expected);
  });
});

describe('a placed hall', () => {
  const HALL = { address: '14 Vyner Street, London E2 9DG', lat: 51.534, lng: -0.056 };

  it.each([
    ['its address in another spelling', '14 Vyner St, London, UK', 'address'],
    ['another number on its street', '140 Vyner Street, London', 'street'],
  ])('locates %s', async (_, address, precision) => {
    await createHall(api, HALL);

    expect(await geocodeAddress(address)).toMatchObject([{ lat: HALL.lat, precision }]);
  });

  it.each([
    ['another street', '14 Viner Road, London'],
    ['its street in another city', '14 Vyner Street, London, Ontario'],
  ])('does not locate %s', async (_, address) => {
    await createHall(api, HALL);

    expect(await geocodeAddress(address)).toMatchObject([{ precision: 'city' }]);
  });

  it('is not returned for its district', async () => {
    await createHall(api, { address: '서울 종로구 삼청로 30' });

    expect(await geocodeAddress('서울 종로구')).toMatchObject([{ precision: 'district' }]);
  });
});
