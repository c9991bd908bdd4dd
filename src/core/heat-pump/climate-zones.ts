import { foldSearchText, matchesSearch } from '@/core/input/search';
import type { ClimateZone } from '@/core/quotes/types';

type ZoneClimate = {
  designTemperatureC: number;
  monthlyMeanTemperaturesC: readonly number[];
  cities: readonly string[];
};

export type City = {
  name: string;
  zone: ClimateZone;
};

export const CLIMATE_ZONES: readonly ClimateZone[] = ['I', 'II', 'III', 'IV', 'V'];

/** The zones of PN-EN 12831. The monthly means are long-term normals of each zone's first city. */
export const CLIMATE_BY_ZONE: Record<ClimateZone, ZoneClimate> = {
  I: {
    designTemperatureC: -16,
    monthlyMeanTemperaturesC: [0.0, 0.9, 4.2, 8.5, 13.4, 16.1, 18.3, 17.9, 14.0, 9.4, 4.3, 1.2],
    cities: ['Szczecin', 'Świnoujście', 'Kołobrzeg', 'Koszalin', 'Słupsk', 'Gdańsk', 'Gdynia'],
  },
  II: {
    designTemperatureC: -18,
    monthlyMeanTemperaturesC: [-0.8, 0.1, 3.8, 8.6, 13.7, 16.4, 18.2, 17.9, 13.8, 8.9, 3.6, 0.4],
    cities: [
      'Poznań',
      'Bydgoszcz',
      'Zielona Góra',
      'Piła',
      'Leszno',
      'Kalisz',
      'Konin',
      'Chojnice',
      'Wrocław',
      'Legnica',
      'Gorzów Wielkopolski',
      'Grudziądz',
      'Elbląg',
    ],
  },
  III: {
    designTemperatureC: -20,
    monthlyMeanTemperaturesC: [-2.0, -1.0, 2.9, 8.3, 13.8, 16.6, 18.5, 17.8, 13.5, 8.4, 2.9, -0.7],
    cities: [
      'Warszawa',
      'Kraków',
      'Łódź',
      'Katowice',
      'Lublin',
      'Rzeszów',
      'Kielce',
      'Opole',
      'Radom',
      'Częstochowa',
      'Gliwice',
      'Bielsko-Biała',
      'Tarnów',
      'Nowy Sącz',
      'Przemyśl',
      'Zamość',
      'Płock',
      'Włocławek',
      'Piotrków Trybunalski',
      'Jelenia Góra',
      'Wałbrzych',
      'Toruń',
      'Ostrołęka',
      'Sanok',
    ],
  },
  IV: {
    designTemperatureC: -22,
    monthlyMeanTemperaturesC: [-3.1, -2.5, 1.3, 7.3, 12.7, 15.6, 17.4, 16.5, 12.2, 7.4, 1.8, -1.9],
    cities: ['Białystok', 'Łomża', 'Biała Podlaska', 'Olsztyn', 'Siedlce', 'Augustów'],
  },
  V: {
    designTemperatureC: -24,
    monthlyMeanTemperaturesC: [-3.8, -3.3, 0.5, 6.7, 12.1, 15.1, 17.0, 16.4, 12.0, 6.9, 1.3, -2.4],
    cities: ['Suwałki', 'Zakopane', 'Ełk'],
  },
};

const CITIES: readonly City[] = CLIMATE_ZONES.flatMap((zone) =>
  CLIMATE_BY_ZONE[zone].cities.map((name) => ({ name, zone })),
);

/** Finds cities by name, those that start with `query` first. A blank query finds none. */
export function findCities(query: string): City[] {
  const foldedQuery = foldSearchText(query);
  if (foldedQuery === '') {
    return [];
  }

  const matches = CITIES.filter((city) => matchesSearch(city.name, query));
  const prefixMatches = matches.filter((city) => foldSearchText(city.name).startsWith(foldedQuery));

  return [...prefixMatches, ...matches.filter((city) => !prefixMatches.includes(city))];
}
