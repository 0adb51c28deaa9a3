import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createPersistOptions, createQueryClient } from '../../services/queryCache';
import { startApp } from '../../services/startApp';
import { endSession, startSession, useSession } from '../../state/session';
import { DAY_MS } from '../../utils/time';
import { createFakeApi } from '../support/fakeApi';
import { createFakeServices, TEST_SESSION } from '../support/fakeServices';

let services;
let queryClient;
let stopApp;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices({ fakeApi: createFakeApi(), isSignedIn: true, isOnline: true });
  queryClient = createQueryClient();
});

afterEach(() => {
  stopApp?.();
  jest.useRealTimers();
});

/** Saves `queryClient`, and returns the client of an app started `elapsedMs` later. */
async function restartApp(elapsedMs = 0) {
  await persistQueryClientSave(createPersistOptions({ queryClient, storage: services.storage }));
  jest.advanceTimersByTime(elapsedMs);
  const restoredClient = createQueryClient();
  stopApp = await startApp(services, restoredClient);
  return restoredClient;
}

describe('persisted cache', () => {
  it('keeps a query whose last refetch failed', async () => {
    queryClient.setQueryData(['draws'], ['main-2201']);
    const queryFn = () => Promise.reject(new Error('unreachable'));
    await queryClient.prefetchQuery({ queryKey: ['draws'], queryFn, staleTime: 0 });

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryState(['draws'])).toMatchObject({
      data: ['main-2201'],
      status: 'success',
    });
  });

  it('keeps a query for 29 days', async () => {
    queryClient.setQueryData(['stores'], ['store-1']);

    const restoredClient = await restartApp(29 * DAY_MS);

    expect(restoredClient.getQueryData(['stores'])).toEqual(['store-1']);
  });

  it('drops a query after 30 days', async () => {
    queryClient.setQueryData(['stores'], ['store-1']);

    const restoredClient = await restartApp(31 * DAY_MS);

    expect(restoredClient.getQueryData(['stores'])).toBeUndefined();
  });

  it('keeps favourites for a year', async () => {
    queryClient.setQueryData(['favourites'], ['favourite-1']);

    const restoredClient = await restartApp(365 * DAY_MS);

    expect(restoredClient.getQueryData(['favourites'])).toEqual(['favourite-1']);
  });

  it('does not collect an unobserved query', () => {
    queryClient.setQueryData(['stores'], ['store-1']);

    jest.advanceTimersByTime(29 * DAY_MS);

    expect(queryClient.getQueryData(['stores'])).toEqual(['store-1']);
  });

  it('omits a resource that is not allow-listed', async () => {
    queryClient.setQueryData(['scans'], ['serial']);

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryData(['scans'])).toBeUndefined();
  });

  it('keeps the first two pages of a list', async () => {
    queryClient.setQueryData(['tickets'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryData(['tickets']).pages).toEqual([1, 2]);
  });

  it('discards player queries when no session is stored', async () => {
    queryClient.setQueryData(['wallet'], { balanceCents: 2000 });
    await services.tokenStorage.remove();

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryData(['wallet'])).toBeUndefined();
  });
});

it('fails an offline mutation instead of queueing it', async () => {
  onlineManager.setOnline(false);
  const mutationFn = () => Promise.reject(new Error('unreachable'));

  const mutation = new MutationObserver(queryClient, { mutationFn }).mutate();

  await expect(mutation).rejects.toThrow('unreachable');
});

describe('session', () => {
  it('is restored at start-up', async () => {
    stopApp = await startApp(services, queryClient);

    expect(useSession.getState()).toMatchObject(TEST_SESSION);
  });

  it('starts as a guest when secure storage throws', async () => {
    services.tokenStorage.read = () => Promise.reject(new Error('Could not decrypt'));

    stopApp = await startApp(services, queryClient);

    expect(useSession.getState().token).toBeNull();
  });

  it('is stored at sign-in', async () => {
    stopApp = await startApp(services, queryClient);

    startSession({ token: 'token-2', playerId: 'player-2' });

    expect(JSON.parse(await services.tokenStorage.read()).token).toBe('token-2');
  });

  it('is removed from storage at sign-out', async () => {
    stopApp = await startApp(services, queryClient);

    endSession();

    expect(await services.tokenStorage.read()).toBeNull();
  });

  it('leaves only public queries at sign-out', async () => {
    stopApp = await startApp(services, queryClient);
    queryClient.setQueryData(['wallet'], { balanceCents: 2000 });
    queryClient.setQueryData(['draws'], ['main-2201']);

    endSession();

    expect(queryClient.getQueriesData({})).toEqual([[['draws'], ['main-2201']]]);
  });
});
