import { findEvent } from '@Database/eventRepository';
import { saveRows } from '@Database/saveRows';
import { type EventInput, eventInputSchema } from '@Domain/inputSchemas';
import type { ActionContext } from '@Services/services';

import { DeletedRowError } from './deletedRowError';

function parseEventFields(input: EventInput) {
  const fields = eventInputSchema.parse(input);
  return { ...fields, note: fields.note === '' ? null : fields.note };
}

/** Resolves to the new event's ID. */
export function addEvent(
  { database, services }: ActionContext,
  input: EventInput,
): Promise<string> {
  return database.write(async (transaction) => {
    const event = { ...parseEventFields(input), id: services.createUuid(), deleted: false };
    await saveRows(transaction, 'events', [event]);
    return event.id;
  });
}

/** Changes only the fields in `patch`. */
export function updateEvent(
  { database }: ActionContext,
  eventId: string,
  patch: Partial<EventInput>,
): Promise<void> {
  return database.write(async (transaction) => {
    const stored = await findEvent(transaction, eventId);
    if (!stored) throw new DeletedRowError(`eventId ${eventId} names no live event`);
    const fields = parseEventFields({ ...stored, note: stored.note ?? '', ...patch });
    await saveRows(transaction, 'events', [{ ...stored, ...fields }]);
  });
}

export function deleteEvent({ database }: ActionContext, eventId: string): Promise<void> {
  return database.write(async (transaction) => {
    const event = await findEvent(transaction, eventId);
    if (event) await saveRows(transaction, 'events', [{ ...event, deleted: true }]);
  });
}
