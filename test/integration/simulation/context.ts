import { type Random, sampleItem } from '@Dev/seeds/random';
import type { AxiosResponse } from 'axios';

import type { Device } from '../Device';
import type { NoteModel } from './NoteModel';

export interface Simulation {
  email: string;
  random: Random;
  devices: Device[];
  noteModel: NoteModel;
  /** Requests that timed out on the device and have not reached the server yet. */
  delayedRequests: (() => Promise<AxiosResponse>)[];
  log: string[];
}

/** Does nothing when the device has no row that the step applies to. */
export type Step = (simulation: Simulation, device: Device) => Promise<void>;

export type WeightedSteps = [weight: number, step: Step][];

export function logStep({ log }: Simulation, device: Device, description: string): void {
  log.push(`${device.name}: ${description}`);
}

export function sampleOptionalItem<Item>(random: Random, items: readonly Item[]): Item | null {
  return items.length === 0 ? null : sampleItem(random, items);
}

export function sampleStep(random: Random, steps: WeightedSteps): Step {
  return sampleItem(
    random,
    steps.flatMap(([weight, step]) => Array<Step>(weight).fill(step)),
  );
}

/** Unique within a simulation when a step calls it once, since each step adds to the log. */
export function generateText({ log }: Simulation, prefix: string): string {
  return `${prefix}-${log.length}`;
}
