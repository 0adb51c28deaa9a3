import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAP_LOAD_TIMEOUT_MS } from '../../components/stores/StoreMapPanel';
import { Button } from '../../components/ui';
import { buildPage } from '../fixtures/page';
import { buildStore } from '../fixtures/store';
import { failConnection } from '../support/fakeApi';
import { createFakeLocation } from '../support/fakeServices';
import { renderScreen } from '../support/render';

const TAUPO_STORE = buildStore({ name: 'Lakeside Dairy' });
const WELLINGTON_STORE = buildStore({
  name: 'Quay Books',
  town: 'Wellington',
  lat: -41.2835,
  lng: 174.7762,
});
const STORES_API = { 'GET /stores': buildPage([TAUPO_STORE, WELLINGTON_STORE]) };

function FakeStoreMap({ stores, onSelectStore }) {
  return <Button label="First pin" onPress={() => onSelectStore(stores[0])} />;
}

async function renderStores(services) {
  const result = await renderScreen('Stores', { isSignedIn: false, api: STORES_API, services });
  await screen.findByText('Quay Books');
  return result;
}

const listStoreNames = () =>
  screen.queryAllByText(/Dairy|Books/).map((text) => text.props.children);

describe('Stores', () => {
  afterEach(() => jest.useRealTimers());

  it('lists the nearest store first, for a guest', async () => {
    await renderStores();

    await screen.findByText('330 m');
    expect(listStoreNames()).toEqual(['Quay Books', 'Lakeside Dairy']);
  });

  it('asks for location only when the player chooses to', async () => {
    const location = createFakeLocation({ getPermission: jest.fn(async () => 'undetermined') });
    const { user } = await renderStores({ location });
    const button = await screen.findByRole('button', { name: 'Use my location' });
    expect(location.requestPermission).not.toHaveBeenCalled();
    location.getPermission.mockResolvedValue('granted');

    await user.press(button);

    expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
  });

  it('finds a town without location or macrons', async () => {
    await renderStores({ location: createFakeLocation({ getPermission: async () => 'blocked' }) });

    fireEvent.changeText(screen.getByLabelText('Town or suburb'), 'taupo');

    await screen.findByText('1 store found');
    expect(listStoreNames()).toEqual(['Lakeside Dairy']);
  });

  it('sorts by distance on return from allowing location in the system settings', async () => {
    const getPermission = jest.fn(async () => 'blocked');
    await renderStores({ location: createFakeLocation({ getPermission }) });
    await screen.findByText('Location is off for Fantail');
    act(() => focusManager.setFocused(false));
    getPermission.mockResolvedValue('granted');

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
  });

  it('says when no town matches', async () => {
    await renderStores();

    fireEvent.changeText(screen.getByLabelText('Town or suburb'), 'Sydney');

    expect(await screen.findByText('No stores in “Sydney”')).toBeOnTheScreen();
  });

  it('shows an error, not an empty list, when the request fails', async () => {
    await renderScreen('Stores', { api: { 'GET /stores': failConnection } });

    expect(await screen.findByText('We couldn’t load the stores')).toBeOnTheScreen();
  });

  it('shows the store of a pressed pin', async () => {
    const { user } = await renderStores({ map: { StoreMap: FakeStoreMap } });
    await user.press(screen.getByRole('button', { name: 'Map' }));

    await user.press(await screen.findByRole('button', { name: 'First pin' }));

    expect(listStoreNames()).toEqual(['Lakeside Dairy']);
  });

  it('leads back to the list when there is no map key', async () => {
    const { user } = await renderStores({ map: { StoreMap: null } });
    await user.press(screen.getByRole('button', { name: 'Map' }));

    await user.press(await screen.findByRole('button', { name: 'Show the list' }));

    expect(await screen.findByText('Quay Books')).toBeOnTheScreen();
  });

  it('offers the list when the map does not load in time', async () => {
    await renderStores({ map: { StoreMap: FakeStoreMap } });
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: 'Map' }));

    await act(() => jest.advanceTimersByTimeAsync(MAP_LOAD_TIMEOUT_MS));

    expect(screen.getByText('The map isn’t loading')).toBeOnTheScreen();
  });
});

describe('Store detail', () => {
  const renderStore = (storeId) =>
    renderScreen('StoreDetail', { params: { storeId }, api: STORES_API });

  it('lists the hours of each day', async () => {
    await renderStore(TAUPO_STORE.id);

    expect(await screen.findAllByText('7 am – 9 pm')).toHaveLength(7);
  });

  it('opens directions to the store', async () => {
    const { user, services } = await renderStore(TAUPO_STORE.id);

    await user.press(await screen.findByRole('button', { name: 'Directions' }));

    expect(services.map.openDirections).toHaveBeenCalledWith(TAUPO_STORE);
  });

  it('says when the store is no longer listed', async () => {
    await renderStore('closed-store');

    expect(await screen.findByText('This store is no longer listed')).toBeOnTheScreen();
  });
});
