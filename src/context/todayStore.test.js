import { createTodayStore, watchToday } from './todayStore';

afterEach(() => jest.useRealTimers());

it('changes the date at local midnight', () => {
    jest.useFakeTimers({ now: new Date('2027-03-31T23:59') });
    const clock = { getNow: () => new Date() };
    const todayStore = createTodayStore(clock);
    const stopWatching = watchToday(todayStore, clock);

    jest.advanceTimersByTime(60_000);

    expect(todayStore.getState().today).toBe('2027-04-01');
    stopWatching();
});
