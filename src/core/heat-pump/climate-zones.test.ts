import { findCities } from '@/core/heat-pump/climate-zones';

test('finds a city typed without diacritics', () => {
  expect(findCities('lodz')).toEqual([{ name: 'Łódź', zone: 'III' }]);
});

test('lists the cities that start with the query first', () => {
  expect(findCities('biała').map((city) => city.name)).toEqual(['Biała Podlaska', 'Bielsko-Biała']);
});

test.each([' ', 'Berlin'])('finds no city for %j', (query) => {
  expect(findCities(query)).toEqual([]);
});
