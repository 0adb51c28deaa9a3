import { buildFavourite } from '../fixtures/favourites';
import { buildGamesPage } from '../fixtures/games';
import { buildPage } from '../fixtures/page';

/** Returns handlers for the favourites routes that remember their changes. */
export function createFavouritesApi(initialFavourites = []) {
  const favourites = new Map(initialFavourites.map((favourite) => [favourite.id, favourite]));
  const deletedIds = new Set();
  const getId = (path) => path.split('/')[2];

  function storeFavourite(id, body) {
    favourites.set(id, buildFavourite({ ...body, id }));
    return favourites.get(id);
  }

  return {
    'GET /games': buildGamesPage(),
    'GET /favourites': () =>
      buildPage([...favourites.values()].filter(({ id }) => !deletedIds.has(id))),
    'POST /favourites': ({ body }) => storeFavourite(String(100 + favourites.size), body),
    'PUT /favourites/{id}': ({ path, body }) => storeFavourite(getId(path), body),
    'DELETE /favourites/{id}': ({ path }) => {
      deletedIds.add(getId(path));
      return new Response(null, { status: 204 });
    },
    'POST /favourites/{id}/restore': ({ path }) => {
      deletedIds.delete(getId(path));
      return favourites.get(getId(path));
    },
  };
}
