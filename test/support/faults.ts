import type { FakeServices } from '../fakes/fakeServices';

/** Keeps an error that the test causes out of the output. The calls are still recorded. */
export function silenceErrorReports({ reportError }: FakeServices): void {
  reportError.mockImplementation(() => undefined);
}

/** Fails every commit until `sqlite.writeError` is reset to null. */
export function simulateFullDisk(services: FakeServices): void {
  silenceErrorReports(services);
  services.sqlite.writeError = new Error('SQLITE_FULL');
}
