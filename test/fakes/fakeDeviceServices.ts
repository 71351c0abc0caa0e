import { randomUUID } from 'node:crypto';

import type { PickerRequest } from '@Services/Device/datePicker';
import type {
  AppIcon,
  Clock,
  DeviceServices,
  Lifecycle,
  LifecycleEvent,
} from '@Services/Device/deviceServices';
import type { ThemeName } from '@Types/settings';

import { TestSqlite } from '../support/sqlite';

export class FixedClock implements Clock {
  is24HourClock = true;
  private now: Date;

  constructor(now: string) {
    this.now = new Date(now);
  }

  /** A string without an offset is wall-clock time in the current time zone. */
  setNow(now: string): void {
    this.now = new Date(now);
  }

  getNow = () => new Date(this.now);
  getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
  uses24HourClock = () => this.is24HourClock;
}

class FakeLifecycle implements Lifecycle {
  reloadApp = jest.fn(() => Promise.resolve());
  private readonly listeners = new Set<(event: LifecycleEvent) => void>();

  subscribe(listener: (event: LifecycleEvent) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: LifecycleEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}

class FakeAppIcon implements AppIcon {
  closesAppOnChange = false;
  hasIcon = jest.fn((_theme: ThemeName) => false);
  setIcon = jest.fn((_theme: ThemeName) => Promise.resolve(true));
}

export function createFakeDeviceServices(now: string) {
  const sqlite = new TestSqlite();
  const services = {
    openSqlite: jest.fn(() => Promise.resolve(sqlite)),
    appVersion: '1.2.3',
    createUuid: (): string => randomUUID(),
    getLanguageCodes: jest.fn(() => ['en']),
    /** Logs by default, so that an unexpected error is visible in the test output. */
    reportError: jest.fn((error: unknown) => console.error(error)),
    clock: new FixedClock(now),
    lifecycle: new FakeLifecycle(),
    haptics: { play: jest.fn() },
    datePicker: {
      presentation: 'dialog',
      open: jest.fn((_request: PickerRequest) => Promise.resolve<string | null>(null)),
    },
    appIcon: new FakeAppIcon(),
    systemAppearance: { apply: jest.fn() },
  } satisfies DeviceServices;
  return { ...services, sqlite };
}
