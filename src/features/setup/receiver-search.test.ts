import { StandIns } from '../../../dev/stand-ins/stand-ins';
import { ReceiverSearch } from './receiver-search';

const SEARCH_DURATION_MS = 4_000;

function createSearch() {
  jest.useFakeTimers();
  const standIns = new StandIns();
  const search = new ReceiverSearch(standIns.services);
  const listNames = () => search.state.getState().receivers.map(({ name }) => name);
  return { standIns, search, listNames };
}

test('leaves no timer running when it is stopped', async () => {
  const { search } = createSearch();
  const stopSearch = search.startSearch();
  await jest.advanceTimersByTimeAsync(100);
  stopSearch();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('leaves no timer running in the background', async () => {
  const { search, standIns } = createSearch();
  search.startSearch();
  await jest.advanceTimersByTimeAsync(100);
  standIns.isForeground.setState(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('searches again on a return to the foreground', async () => {
  const { search, standIns, listNames } = createSearch();
  search.startSearch();
  standIns.isForeground.setState(false);
  standIns.isForeground.setState(true);
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);
  expect(listNames()).toEqual(['Living Room', 'Study']);
});

test('keeps earlier results while a new search runs', async () => {
  const { search, listNames } = createSearch();
  search.startSearch();
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);
  search.restartSearch();
  await jest.advanceTimersByTimeAsync(0);
  expect(listNames()).toEqual(['Living Room', 'Study']);
});

test('drops a receiver that the new search did not find', async () => {
  const { search, standIns, listNames } = createSearch();
  search.startSearch();
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);
  standIns.livingRoom.setPluggedIn(false);
  search.restartSearch();
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);
  expect(listNames()).toEqual(['Study']);
});

test('finds receivers when the phone reports no Wi-Fi, as behind a VPN', async () => {
  const { search, standIns, listNames } = createSearch();
  jest
    .spyOn(standIns.services.networkStatus, 'getNetworkInfo')
    .mockResolvedValue({ isOnWifi: false, ipAddress: null });
  search.startSearch();
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);
  expect(listNames()).toEqual(['Living Room', 'Study']);
});

test('reports a permission that is denied after the first check', async () => {
  const { search, standIns } = createSearch();
  standIns.network.setConditions({ isPermissionDenied: true });
  jest.spyOn(standIns.services.discovery, 'checkPermission').mockResolvedValueOnce('unknown');
  search.startSearch();
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);
  expect(search.state.getState().networkProblem).toBe('permissionDenied');
});
