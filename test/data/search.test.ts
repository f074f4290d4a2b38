import { searchCurrencies } from '@/data/currencies';
import { PLACES, searchPlaces } from '@/data/places';

function searchPlaceIds(query: string) {
  return searchPlaces(query).map(({ id }) => id);
}

test.each([
  { query: 'sao paulo', expectedId: 'sao-paulo' },
  { query: 'BOMBAY ', expectedId: 'mumbai' },
  { query: 'munchen', expectedId: 'munich' },
  { query: 'MÜNCHEN', expectedId: 'munich' },
  { query: 'ıstanbul', expectedId: 'istanbul' },
  { query: '  new   york ', expectedId: 'new-york' },
  { query: 'hongkong', expectedId: 'hong-kong' },
  { query: 'washington dc', expectedId: 'washington-dc' },
  { query: "cote d'ivoire", expectedId: 'abidjan' },
  { query: 'Manchester, UK', expectedId: 'manchester' },
  { query: 'LA', expectedId: 'los-angeles' },
  { query: '東京', expectedId: 'tokyo' },
  { query: 'ｔｏｋｙｏ', expectedId: 'tokyo' },
])('"$query" finds $expectedId first', ({ query, expectedId }) => {
  expect(searchPlaceIds(query)[0]).toBe(expectedId);
});

test('a country name finds its places in alphabetical order', () => {
  expect(searchPlaceIds('germany')).toEqual(['berlin', 'frankfurt', 'hamburg', 'munich']);
});

test('every place is the first result for its own name', () => {
  expect(PLACES.filter(({ id, name }) => searchPlaceIds(name)[0] !== id)).toEqual([]);
});

test('a blank query lists every place', () => {
  expect(searchPlaces('  ')).toEqual(PLACES);
});

test.each(['atlantis', '[a-z]*', '\\'])('"%s" finds nothing', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test.each([
  { query: 'sgd', expectedCode: 'SGD' },
  { query: 'rupiah', expectedCode: 'IDR' },
  { query: '£', expectedCode: 'GBP' },
  { query: 'germany', expectedCode: 'EUR' },
])('"$query" finds the currency $expectedCode first', ({ query, expectedCode }) => {
  expect(searchCurrencies(query)[0]?.code).toBe(expectedCode);
});
