import type { Clock } from '../../src/time.js';

export class FakeClock implements Clock {
  private nowMs = Date.parse('2027-03-01T12:00:00.000Z');

  now(): number {
    return this.nowMs;
  }

  advance(durationMs: number): void {
    this.nowMs += durationMs;
  }

  formatTime(offsetMs = 0): string {
    return new Date(this.nowMs + offsetMs).toISOString();
  }
}
