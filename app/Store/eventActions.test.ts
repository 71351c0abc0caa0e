import type { EventInput } from '@Domain/inputSchemas';
import { createEvent } from '@Test/support/factories';
import { createTestRuntime, readRows } from '@Test/support/testRuntime';

import { addEvent, updateEvent } from './eventActions';

const INPUT: EventInput = {
  title: 'Dentist',
  date: '2027-03-18',
  time: null,
  note: '',
  reminderOffsetMin: null,
};

it('stores a blank note as null', async () => {
  const runtime = await createTestRuntime();

  await addEvent(runtime, { ...INPUT, note: ' \0\n' });

  expect(await readRows(runtime, 'events')).toMatchObject([{ title: 'Dentist', note: null }]);
});

it.each<[string, Partial<EventInput>]>([
  ['a blank title', { title: ' ' }],
  ['a title of 81 characters', { title: 'a'.repeat(81) }],
  ['a note of 1,001 characters', { note: 'a'.repeat(1001) }],
  ['an impossible date', { date: '2027-02-29' }],
  ['a negative reminder offset', { reminderOffsetMin: -10 }],
])('rejects %s', async (_, fields) => {
  const runtime = await createTestRuntime();

  await expect(addEvent(runtime, { ...INPUT, ...fields })).rejects.toThrow();

  expect(await readRows(runtime, 'events')).toEqual([]);
});

it('keeps the fields that a patch omits', async () => {
  const event = createEvent({ time: '15:30', note: 'Room 4' });
  const runtime = await createTestRuntime({ events: [event] });

  await updateEvent(runtime, event.id, { time: null });

  expect(await readRows(runtime, 'events')).toMatchObject([{ time: null, note: 'Room 4' }]);
});

it('does not restore a deleted event', async () => {
  const event = createEvent({ deleted: true });
  const runtime = await createTestRuntime({ events: [event] });

  await expect(updateEvent(runtime, event.id, { title: 'Physio' })).rejects.toThrow(event.id);
});
