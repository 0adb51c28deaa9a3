import { formatInteger } from './money';

const EARTH_RADIUS_KM = 6371;
const ABBREVIATIONS = new Map([
  ['mt', 'mount'],
  ['pt', 'point'],
  ['saint', 'st'],
  ['nth', 'north'],
  ['sth', 'south'],
]);

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{ lat, lng }` points (haversine formula). */
export function calculateDistanceKm(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** "350 m", "2.4 km" or "1,204 km" */
export function formatDistance(distanceKm) {
  const roundedMetres = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (roundedMetres < 1000) return `${roundedMetres} m`;
  if (roundedMetres < 9950) return `${distanceKm.toFixed(1)} km`;
  return `${formatInteger(Math.round(distanceKm))} km`;
}

/** Removes case, macrons and punctuation, and unifies abbreviations: "Mt Ōhau" gives "mount ohau". */
function normaliseTown(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .split(/[\s,/()-]+/)
    .filter(Boolean)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

/** Returns 0 for an exact match, 1 for a prefix, 2 for a later word's prefix and null otherwise. */
function rankTown(town, query) {
  if (town === query) return 0;
  if (town.startsWith(query)) return 1;
  return town.includes(` ${query}`) ? 2 : null;
}

function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Returns the stores whose town matches `townQuery` (all of them for a blank query), best match
 * first, then nearest to `origin`. Without an origin they are in order of town and name.
 *
 * @returns {{ store: object, distanceKm: number | null }[]}
 */
export function searchStores(stores, { townQuery, origin }) {
  const query = normaliseTown(townQuery);
  return stores
    .map((store) => {
      const town = normaliseTown(store.town);
      const distanceKm = origin ? calculateDistanceKm(origin, store) : null;
      return { store, town, rank: rankTown(town, query), distanceKm };
    })
    .filter(({ rank }) => rank !== null)
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.distanceKm - second.distanceKm ||
        compareText(first.town, second.town) ||
        compareText(first.store.name, second.store.name),
    )
    .map(({ store, distanceKm }) => ({ store, distanceKm }));
}
