import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export const GAMES_KEY = ['games'];

function useGamesQuery(select) {
  const { api } = useServices();
  return useQuery({ queryKey: GAMES_KEY, queryFn: () => api.GET('/games'), select });
}

/** `data` is the array of games, each with its rules and next draw. */
export function useGames() {
  return useGamesQuery(({ items }) => items);
}

/** `data` is the game whose code is `gameCode`. */
export function useGame(gameCode) {
  return useGamesQuery(({ items }) => items.find((game) => game.code === gameCode));
}
