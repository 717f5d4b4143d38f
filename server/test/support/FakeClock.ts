import { milliseconds, type Duration } from 'date-fns';
import type { Clock } from '../../src/lib/clock.js';

export class FakeClock implements Clock {
  private time = Date.parse('2027-07-01T10:00:00Z');

  now() {
    return new Date(this.time);
  }

  set(timestamp: string) {
    this.time = Date.parse(timestamp);
  }

  advance(duration: Duration) {
    this.time += milliseconds(duration);
  }
}
