import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import AppProviders from '../../components/app/AppProviders';
import AppNavigator from '../../navigation/AppNavigator';
import { STACK_ROUTES } from '../../navigation/routes';
import { TAB_ROUTES } from '../../navigation/tabs';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

/**
 * @typedef {object} RenderOptions
 * @property {Record<string, unknown>} [api] Handlers for `createFakeApi`.
 * @property {boolean} [isSignedIn] Defaults to true.
 * @property {boolean} [isOnline] Defaults to true.
 * @property {object} [services] Replaces adapters of `createFakeServices`.
 */

/** Renders the real providers and navigator with `stack`, an array of `{ name, params }`. */
export async function renderStack(stack, options = {}) {
  const { api, isSignedIn = true, isOnline = true, routes } = options;
  const fakeApi = createFakeApi(api);
  const services = {
    ...createFakeServices({ fakeApi, isSignedIn, isOnline }),
    ...options.services,
  };
  const navigation = createNavigationContainerRef();
  const initialState = { routes: stack, index: stack.length - 1 };

  render(
    <AppProviders services={services}>
      <AppNavigator ref={navigation} routes={routes} initialState={initialState} />
    </AppProviders>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  return {
    api: fakeApi,
    navigation,
    services,
    user: userEvent.setup(),
    setOnline: (value) => act(async () => services.connectivity.setOnline(value)),
  };
}

/**
 * Renders the app at the tab or stack route `name`.
 *
 * @param {string} name
 * @param {RenderOptions & { params?: object }} [options]
 */
export function renderScreen(name, { params, ...options } = {}) {
  const isTab = TAB_ROUTES.some((route) => route.name === name);
  const route = isTab ? { name: 'Tabs', state: { routes: [{ name, params }] } } : { name, params };
  return renderStack([route], options);
}

/** Renders the app as it starts, at Home. */
export function renderApp(options) {
  return renderScreen('Home', options);
}

/** Renders `element` as the only screen, for tests of a component or a hook. */
export function renderComponent(element, options) {
  const TestScreen = () => element;
  const routes = [...STACK_ROUTES, { name: 'Test', getComponent: () => TestScreen }];
  return renderStack([{ name: 'Test' }], { ...options, routes });
}
