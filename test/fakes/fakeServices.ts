import type { Services } from '@Services/services';

import { createFakeAccountServices } from './fakeAccountServices';
import { createFakeBackupServices } from './fakeBackupServices';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { createFakePhotoServices } from './fakePhotoServices';
import { createFakeReminderServices } from './fakeReminderServices';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One device. The default `now` is a Monday. */
export function createFakeServices(now = '2027-03-01T08:00') {
  return {
    ...createFakeDeviceServices(now),
    ...createFakePhotoServices(),
    ...createFakeReminderServices(),
    ...createFakeAccountServices(),
    ...createFakeBackupServices(),
  } satisfies Services;
}
