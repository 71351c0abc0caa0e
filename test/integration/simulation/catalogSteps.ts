import { sampleItem } from '@Dev/seeds/random';
import { addDays } from '@Domain/dates';
import type { RoutinePatch } from '@Domain/inputSchemas';
import { addCategory, deleteCategory, moveCategory, updateCategory } from '@Store/categoryActions';
import { addEvent, deleteEvent, updateEvent } from '@Store/eventActions';
import { addRoutine, deleteRoutine, moveRoutine, updateRoutine } from '@Store/routineActions';
import { CATEGORY_COLORS, type Collection } from '@Types/entities';

import { readLiveRows } from '../../support/testRuntime';
import type { Device } from '../Device';
import {
  generateText,
  logStep,
  sampleOptionalItem,
  type Simulation,
  type Step,
  type WeightedSteps,
} from './context';

async function sampleLiveRow<C extends Collection>(
  { random }: Simulation,
  { runtime }: Device,
  collection: C,
) {
  return sampleOptionalItem(random, await readLiveRows(runtime, collection));
}

export const createRoutine: Step = async (simulation, device) => {
  const name = generateText(simulation, 'routine');
  logStep(simulation, device, `add ${name}`);
  await addRoutine(device.runtime, {
    name,
    iconName: 'body',
    categoryId: (await sampleLiveRow(simulation, device, 'categories'))?.id ?? null,
    repeatType: 'daily',
    weekdays: [],
    reminderTime: null,
    active: true,
  });
};

const editRoutine: Step = async (simulation, device) => {
  const routine = await sampleLiveRow(simulation, device, 'routines');
  if (!routine) return;
  const { random } = simulation;
  const patch = sampleItem<RoutinePatch>(random, [
    { name: generateText(simulation, 'routine') },
    { reminderTime: `0${random.getInteger(10)}:30` },
    { repeatType: 'weekdays', weekdays: [random.getInteger(3), 3 + random.getInteger(4)] },
    { repeatType: 'daily' },
    { active: !routine.active },
  ]);
  logStep(simulation, device, `update ${routine.name} with ${JSON.stringify(patch)}`);
  await updateRoutine(device.runtime, routine.id, patch);
};

const reorderRoutine: Step = async (simulation, device) => {
  const routine = await sampleLiveRow(simulation, device, 'routines');
  if (!routine) return;
  const category = await sampleLiveRow(simulation, device, 'categories');
  logStep(simulation, device, `move ${routine.name} to ${category?.name ?? 'no category'}`);
  const categoryId = category?.id ?? null;
  await moveRoutine(device.runtime, { routineId: routine.id, categoryId, afterRoutineId: null });
};

const removeRoutine: Step = async (simulation, device) => {
  const routine = await sampleLiveRow(simulation, device, 'routines');
  if (!routine) return;
  logStep(simulation, device, `delete ${routine.name}`);
  await deleteRoutine(device.runtime, routine.id);
  simulation.noteModel.addRoutineDeletion(routine.id);
};

const editCategory: Step = async (simulation, device) => {
  const { random } = simulation;
  const { runtime } = device;
  const category = await sampleLiveRow(simulation, device, 'categories');
  const input = {
    name: generateText(simulation, 'category'),
    color: sampleItem(random, CATEGORY_COLORS),
  };
  const action = sampleItem(random, ['add', 'update', 'move', 'delete'] as const);
  if (!category || action === 'add') {
    logStep(simulation, device, `add ${input.name}`);
    await addCategory(runtime, input);
    return;
  }
  logStep(simulation, device, `${action} ${category.name}`);
  if (action === 'update') await updateCategory(runtime, category.id, input);
  if (action === 'move') await moveCategory(runtime, category.id, null);
  if (action === 'delete') await deleteCategory(runtime, category.id, { shouldUncategorize: true });
};

const editEvent: Step = async (simulation, device) => {
  const { random, noteModel } = simulation;
  const { runtime } = device;
  const event = await sampleLiveRow(simulation, device, 'events');
  const note = generateText(simulation, 'event');
  const input = { note, date: addDays(device.getToday(), random.getInteger(7)) };
  const action = sampleItem(random, ['add', 'update', 'update', 'delete'] as const);
  if (!event || action === 'add') {
    logStep(simulation, device, `add ${note}`);
    const id = await addEvent(runtime, {
      ...input,
      title: note,
      time: null,
      reminderOffsetMin: null,
    });
    noteModel.addWrite(id, null, null, { note, photoKey: null });
    return;
  }
  logStep(simulation, device, `${action} ${event.title}, which shows ${event.note ?? ''}`);
  await (action === 'update'
    ? updateEvent(runtime, event.id, input)
    : deleteEvent(runtime, event.id));
  const written = action === 'update' ? { note, photoKey: null } : null;
  noteModel.addWrite(event.id, null, { note: event.note, photoKey: null }, written);
};

export const CATALOG_STEPS: WeightedSteps = [
  [1, createRoutine],
  [5, editRoutine],
  [2, reorderRoutine],
  [1, removeRoutine],
  [4, editCategory],
  [6, editEvent],
];
