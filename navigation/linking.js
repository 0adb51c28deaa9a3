import { STACK_ROUTES } from './routes';
import { TAB_ROUTES } from './tabs';

function buildLinkConfig(routes) {
  return Object.fromEntries(
    routes
      .filter(({ path }) => path !== undefined)
      .map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]),
  );
}

export const linking = {
  prefixes: ['fantail://'],
  config: {
    // Keeps the tabs beneath a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: buildLinkConfig(TAB_ROUTES) },
      ...buildLinkConfig(STACK_ROUTES),
    },
  },
};
