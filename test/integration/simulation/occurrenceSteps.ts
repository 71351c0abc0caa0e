import { listRecords } from '@Database/recordRepository';
import { sampleItem } from '@Dev/seeds/random';
import { addDays } from '@Domain/dates';
import { type AgendaItem, agendaQuery } from '@Store/calendarQueries';
import {
  markPrompted,
  moveOccurrence,
  resolveMissedOccurrence,
  restOccurrences,
} from '@Store/missedDayActions';
import { isOccurrenceMovable } from '@Store/missedDayQueries';
import { completeOccurrence, setOccurrenceStatus, undoCompletion } from '@Store/occurrenceActions';
import { loadQuery } from '@Store/queries';
import { createRecordTarget, type RecordChanges, saveRecord } from '@Store/recordActions';
import type { CompletionRecord } from '@Types/entities';

import { createPhotoBytes } from '../backends';
import type { Device } from '../Device';
import {
  generateText,
  logStep,
  sampleOptionalItem,
  type Simulation,
  type Step,
  type WeightedSteps,
} from './context';
import type { NoteContent } from './NoteModel';

/** Few dates, so that the devices often edit the same occurrence. */
const DAY_OFFSETS = [0, 0, -1, -1, -2];

type ItemStep = (simulation: Simulation, device: Device, item: AgendaItem) => Promise<void>;

function getContent(record: CompletionRecord | null | undefined): NoteContent | null {
  return record ? { note: record.note, photoKey: record.photoRemoteKey } : null;
}

function describeItem({ routine, occurrence }: AgendaItem): string {
  const makeup = occurrence.isMakeup ? ` (makeup of ${occurrence.originalDate ?? ''})` : '';
  return `${routine.name} on ${occurrence.date}${makeup}`;
}

/** Applies `step` to one of the rows that Day detail shows. */
function bindToAgendaItem(step: ItemStep): Step {
  return async (simulation, device) => {
    const today = device.getToday();
    const date = addDays(today, sampleItem(simulation.random, DAY_OFFSETS));
    const { items } = await loadQuery(device.runtime.database, agendaQuery, { date, today });
    const item = sampleOptionalItem(simulation.random, items);
    if (item) await step(simulation, device, item);
  };
}

/** Does what the note sheet does: opens on one of the item's records, if any, and saves. */
async function saveNoteSheet(
  simulation: Simulation,
  device: Device,
  item: AgendaItem,
  changes: RecordChanges,
) {
  const { runtime } = device;
  const record = sampleOptionalItem(simulation.random, item.notes) ?? item.records[0] ?? null;
  const target = createRecordTarget(runtime.services, item.occurrence, record);
  const action = `${changes.note ?? 'no note'}${changes.photoBytes ? ' and a photo' : ''}`;
  logStep(
    simulation,
    device,
    `save ${action} over ${record?.note ?? 'no note'} in ${describeItem(item)}`,
  );
  await saveRecord(runtime, target, changes);
  const records = await runtime.database.read((reader) => listRecords(reader, [item.id]));
  const written = getContent(records.find(({ id }) => id === target.recordId));
  simulation.noteModel.addWrite(target.recordId, item.routine.id, getContent(record), written);
}

const writeNote: ItemStep = (simulation, device, item) => {
  const note = generateText(simulation, 'note');
  const changes = [
    { note },
    { note, photoBytes: null },
    { note, photoBytes: createPhotoBytes(note) },
  ];
  return saveNoteSheet(simulation, device, item, sampleItem(simulation.random, changes));
};

const addPhoto: ItemStep = (simulation, device, item) => {
  const photoBytes = createPhotoBytes(generateText(simulation, 'photo'));
  return saveNoteSheet(simulation, device, item, { photoBytes });
};

const deleteNote: ItemStep = (simulation, device, item) =>
  saveNoteSheet(simulation, device, item, { note: null, photoBytes: null });

const toggleCompletion: ItemStep = async (simulation, device, item) => {
  if (item.occurrence.status !== 'done') {
    logStep(simulation, device, `complete ${describeItem(item)}`);
    await completeOccurrence(device.runtime, item.occurrence);
    return;
  }
  logStep(simulation, device, `undo ${describeItem(item)}`);
  await undoCompletion(device.runtime, item.occurrence);
  for (const record of item.records) {
    simulation.noteModel.addWrite(record.id, item.routine.id, getContent(record), null);
  }
};

const changeStatus: ItemStep = async (simulation, device, item) => {
  const status = sampleItem(simulation.random, ['done', 'rested', 'missed', 'unsettled'] as const);
  logStep(simulation, device, `set ${describeItem(item)} to ${status}`);
  await setOccurrenceStatus(device.runtime, item.occurrence, status);
};

const answerMissedDayPrompt: ItemStep = async (simulation, device, item) => {
  const { runtime } = device;
  const { occurrence: key } = item;
  const today = device.getToday();
  if (key.status !== 'unsettled' || key.date === today) return;
  const answer = sampleItem(simulation.random, [
    'dismiss',
    'rest',
    'pickup',
    'turnedOff',
    'move',
    'move',
    'move',
  ] as const);
  logStep(simulation, device, `answer the prompt for ${describeItem(item)} with ${answer}`);
  await markPrompted(runtime, key);
  if (answer === 'rest') await restOccurrences(runtime, [key]);
  if (answer === 'pickup' || answer === 'turnedOff')
    await resolveMissedOccurrence(runtime, key, answer);
  if (answer !== 'move') return;
  const isMovable = await runtime.database.read((reader) =>
    isOccurrenceMovable(reader, { key, today }),
  );
  if (isMovable) await moveOccurrence(runtime, key, today);
};

export const addRandomPhoto = bindToAgendaItem(addPhoto);

export const OCCURRENCE_STEPS: WeightedSteps = [
  [20, bindToAgendaItem(toggleCompletion)],
  [10, bindToAgendaItem(changeStatus)],
  [22, bindToAgendaItem(answerMissedDayPrompt)],
  [22, bindToAgendaItem(writeNote)],
  [3, addRandomPhoto],
  [2, bindToAgendaItem(deleteNote)],
];
