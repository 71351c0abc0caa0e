import { createFakeServices } from '@Test/fakes/fakeServices';

import { createClockStore, startClock } from './clockStore';

function startClockAt(now: string) {
  const services = createFakeServices(now);
  const store = createClockStore(services);
  startClock(store, services);
  return { services, store };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('advances today at midnight without counting it as a launch', () => {
  const { services, store } = startClockAt('2027-03-01T23:59:30');

  services.clock.setNow('2027-03-02T00:00:00');
  jest.advanceTimersByTime(30_000);

  expect(store.getState()).toMatchObject({ today: '2027-03-02', foregroundDate: '2027-03-01' });
});

it('advances today on resume', () => {
  const { services, store } = startClockAt('2027-03-01T08:00');

  services.clock.setNow('2027-03-04T08:00');
  services.lifecycle.emit('foreground');

  expect(store.getState()).toMatchObject({ today: '2027-03-04', foregroundDate: '2027-03-04' });
});
