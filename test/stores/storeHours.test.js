import { getOpenStatus, listWeeklyHours } from '../../utils/storeHours';
import { buildStore, EVERY_DAY } from '../fixtures/store';

const buildStoreOpen = (days, opensMinute, closesMinute) =>
  buildStore({ openingHours: [{ days, opensMinute, closesMinute }] });
const getStatusAt = (store, time) => getOpenStatus(store, Date.parse(time));

// 11 January 2027 is a Monday.
describe('getOpenStatus', () => {
  const weekdayStore = buildStoreOpen([1, 2, 3, 4, 5], 480, 1050);

  it.each([
    ['2027-01-11T07:59+13:00', 'closed', 'opens 8 am'],
    ['2027-01-11T08:00+13:00', 'open', 'until 5:30 pm'],
    ['2027-01-11T17:00+13:00', 'closingSoon', 'until 5:30 pm'],
    ['2027-01-11T17:30+13:00', 'closed', 'opens 8 am tomorrow'],
    ['2027-01-16T12:00+13:00', 'closed', 'opens 8 am Monday'],
    ['2027-07-12T07:59+12:00', 'closed', 'opens 8 am'],
  ])('at %s a weekday store is %s', (time, status, detail) => {
    expect(getStatusAt(weekdayStore, time)).toEqual({ status, detail });
  });

  it('stays open on Monday morning during Sunday’s overnight period', () => {
    const store = buildStoreOpen([7], 1080, 1560);

    expect(getStatusAt(store, '2027-01-11T00:30+13:00').detail).toBe('until 2 am');
  });

  it('does not close a 24-hour store at midnight', () => {
    const store = buildStoreOpen(EVERY_DAY, 0, 1440);

    expect(getStatusAt(store, '2027-01-11T23:50+13:00')).toEqual({
      status: 'open',
      detail: '24 hours',
    });
  });

  it('finds next week’s opening for a store that opens one day a week', () => {
    const store = buildStoreOpen([1], 540, 720);

    expect(getStatusAt(store, '2027-01-11T13:00+13:00').detail).toBe('opens 9 am Monday');
  });

  it('uses Chatham Islands time for a store there', () => {
    const store = { ...weekdayStore, lat: -43.95, lng: -176.56 };

    expect(getStatusAt(store, '2027-01-11T07:15+13:00').status).toBe('open');
  });
});

describe('listWeeklyHours', () => {
  it('marks the New Zealand day as today', () => {
    const days = listWeeklyHours(buildStore(), Date.parse('2027-01-10T12:00Z'));

    expect(days.filter((day) => day.isToday)).toEqual([
      { dayName: 'Monday', isToday: true, periods: ['7 am – 9 pm'] },
    ]);
  });
});
