import { fitRegion } from '../../utils/mapRegion';
import { calculateDistanceKm, formatDistance, searchStores } from '../../utils/storeSearch';
import { buildStore } from '../fixtures/store';

const AUCKLAND = { lat: -36.84853, lng: 174.76349 };
const WELLINGTON = { lat: -41.28664, lng: 174.77557 };
const CHATHAM_ISLANDS = { lat: -43.95353, lng: -176.55973 };

function searchTowns(towns, townQuery) {
  const stores = towns.map((town) => buildStore({ town }));
  return searchStores(stores, { townQuery, origin: null }).map(({ store }) => store.town);
}

describe('searchStores', () => {
  it.each([
    ['taupo', 'Taupō'],
    [' TAUPŌ ', 'Taupō'],
    ['Whangārei', 'Whangarei'],
    ['mt maung', 'Mount Maunganui'],
    ['st. heliers', 'Saint Heliers'],
    ['hutt', 'Lower Hutt'],
    ['arthurs pass', 'Arthur’s Pass'],
  ])('matches %j to %s', (townQuery, expectedTown) => {
    expect(searchTowns(['Gore', expectedTown], townQuery)).toEqual([expectedTown]);
  });

  it('puts an exact town before longer names', () => {
    const towns = ['East Nelson', 'Nelson South', 'Nelson'];

    expect(searchTowns(towns, 'nelson')).toEqual(['Nelson', 'Nelson South', 'East Nelson']);
  });

  it('finds nothing for text in another script', () => {
    expect(searchTowns(['Gore'], '奥克兰')).toEqual([]);
  });

  it('orders by town, ignoring macrons, when there is no origin', () => {
    expect(searchTowns(['Picton', 'Ōtaki', 'Napier'], '')).toEqual(['Napier', 'Ōtaki', 'Picton']);
  });

  it('orders by distance from the origin', () => {
    const stores = [buildStore({ name: 'A', ...AUCKLAND }), buildStore({ name: 'B' })];

    const results = searchStores(stores, { townQuery: '', origin: WELLINGTON });

    expect(results.map(({ store }) => store.name)).toEqual(['B', 'A']);
  });
});

describe('distance', () => {
  it('is 494 km from Auckland to Wellington', () => {
    expect(calculateDistanceKm(AUCKLAND, WELLINGTON)).toBeCloseTo(493.5, 0);
  });

  it('takes the short path across the antimeridian', () => {
    expect(calculateDistanceKm(WELLINGTON, CHATHAM_ISLANDS)).toBeLessThan(800);
  });

  it.each([
    [0, '10 m'],
    [0.347, '350 m'],
    [0.998, '1.0 km'],
    [9.98, '10 km'],
    [1204.4, '1,204 km'],
  ])('formats %d km as %s', (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm)).toBe(expectedText);
  });
});

describe('fitRegion', () => {
  it('spans the antimeridian rather than the globe', () => {
    expect(fitRegion([WELLINGTON, CHATHAM_ISLANDS]).longitudeDelta).toBeLessThan(15);
  });
});
