const MIN_SPAN_DEGREES = 0.02;
const PADDING_FACTOR = 1.4;
const NEARBY_STORE_COUNT = 8;
const MAX_NEARBY_DISTANCE_KM = 300;

const NEW_ZEALAND_REGION = {
  latitude: -41,
  longitude: 172.6,
  latitudeDelta: 14,
  longitudeDelta: 13.5,
};

/** Maps a longitude to 0–360, so that the Chatham Islands lie just east of the mainland. */
export function unwrapLongitude(longitude) {
  return longitude < 0 ? longitude + 360 : longitude;
}

function measureRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    centre: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Returns the map region that contains every `{ lat, lng }` in `points`. */
export function fitRegion(points) {
  const latitudes = measureRange(points.map((point) => point.lat));
  const longitudes = measureRange(points.map((point) => unwrapLongitude(point.lng)));
  return {
    latitude: latitudes.centre,
    longitude: longitudes.centre > 180 ? longitudes.centre - 360 : longitudes.centre,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}

/** Returns the region for the `results` of searchStores: the best town, or the nearest stores. */
export function chooseSearchRegion(results, { townQuery, origin }) {
  const stores = results.map(({ store }) => store);
  if (stores.length === 0) return NEW_ZEALAND_REGION;
  if (townQuery) return fitRegion(stores.filter(({ town }) => town === stores[0].town));
  const isNearStores = origin !== null && results[0].distanceKm <= MAX_NEARBY_DISTANCE_KM;
  if (!isNearStores) return NEW_ZEALAND_REGION;
  return fitRegion([origin, ...stores.slice(0, NEARBY_STORE_COUNT)]);
}
