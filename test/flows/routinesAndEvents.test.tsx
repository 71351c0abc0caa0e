import { addDays } from '@Domain/dates';
import { createCategory, createEvent, createRoutine } from '@Test/support/factories';
import { enterText, pressControl, renderApp } from '@Test/support/renderApp';
import { readRows, type TestRuntimeOptions } from '@Test/support/testRuntime';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { simulateFullDisk } from '../support/faults';

const TODAY = '2027-03-15';
const morning = createCategory({ name: 'Morning', sortIndex: 1024 });
const evening = createCategory({ name: 'Evening', sortIndex: 2048 });

async function openRoutinesAndEvents(options: TestRuntimeOptions = {}) {
  const runtime = await renderApp({ now: `${TODAY}T10:00`, ...options });
  await pressControl('Routines and events');
  return runtime;
}

async function moveRowUp(name: RegExp) {
  const row = await screen.findByRole('button', { name });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );
}

function listCategoryLabels(): unknown[] {
  const rows = screen.getAllByRole('button', { name: /, \d routines?$/ });
  return rows.map((row): unknown => row.props.accessibilityLabel);
}

it('lists routines that are not due or are turned off', async () => {
  const routines = [
    createRoutine({ name: 'Swim', weekdays: [6], createdAt: TODAY }),
    createRoutine({ name: 'Piano', active: false }),
  ];
  await openRoutinesAndEvents({ routines });

  expect(await screen.findByRole('button', { name: 'Swim, Sat' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Piano, Turned off' })).toBeOnTheScreen();
});

it('moves a routine into an empty category', async () => {
  const routines = [createRoutine({ active: false })];
  const runtime = await openRoutinesAndEvents({ categories: [morning], routines });

  await moveRowUp(/^Stretch,/);

  expect(await readRows(runtime, 'routines')).toMatchObject([{ categoryId: morning.id }]);
});

describe('events', () => {
  it('warns about a reminder time that has passed, until the date is later', async () => {
    const runtime = await openRoutinesAndEvents();
    await pressControl('Events', 'radio');
    await pressControl('Add an event');
    await enterText('Title', 'Dentist');

    await pressControl('Same day at 09:00', 'radio');
    expect(await screen.findByText('That reminder time has passed')).toBeOnTheScreen();
    runtime.services.datePicker.open.mockResolvedValueOnce('2027-03-16');
    await pressControl('Date');
    expect(screen.queryByText('That reminder time has passed')).not.toBeOnTheScreen();
    await pressControl('Save');

    const name = 'Dentist, Tomorrow, All day, Same day at 09:00';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('deletes an event after a confirmation', async () => {
    await openRoutinesAndEvents({ events: [createEvent({ date: '2027-03-20' })] });
    await pressControl('Events', 'radio');
    await pressControl(/^Dentist,/);

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
  });

  it('reads past events one page at a time, newest first', async () => {
    const events = Array.from({ length: 200 }, (_, index) =>
      createEvent({ title: `Event ${index}`, date: addDays(TODAY, -1 - index) }),
    );
    const { services } = await openRoutinesAndEvents({ events });
    await pressControl('Events', 'radio');
    await screen.findByText('Nothing coming up');
    services.sqlite.readRowCount = 0;

    await pressControl('Past', 'radio');
    await screen.findByRole('button', { name: /^Event 0, Yesterday/ });
    expect(services.sqlite.readRowCount).toBe(40);
    fireEvent(screen.getByTestId('event-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('event-list').props.data).toHaveLength(80));
  });
});

describe('categories', () => {
  async function openCategoryManager(options: TestRuntimeOptions = {}) {
    const runtime = await openRoutinesAndEvents({ categories: [morning, evening], ...options });
    await pressControl(/^Categories/);
    return runtime;
  }

  it('reorders by accessibility action, and writes only the moved row', async () => {
    const runtime = await openCategoryManager();
    const unmovedRow = (await readRows(runtime, 'categories')).find(({ id }) => id === morning.id);

    await moveRowUp(/^Evening,/);

    const rows = await readRows(runtime, 'categories');
    expect(rows).toContainEqual(expect.objectContaining({ id: evening.id, sortIndex: 0 }));
    expect(rows).toContainEqual(unmovedRow);
  });

  it('restores the order when the move cannot be saved', async () => {
    const { services } = await openCategoryManager();
    simulateFullDisk(services);

    await moveRowUp(/^Evening,/);

    expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(listCategoryLabels()).toEqual(['Morning, 0 routines', 'Evening, 0 routines']);
  });

  it('renames and recolors a category, but not to a name in use', async () => {
    const runtime = await openCategoryManager();
    await pressControl(/^Evening,/);

    await enterText('Category name', 'morning');
    await pressControl('Save');
    expect(await screen.findByText('Another category has this name.')).toBeOnTheScreen();
    await enterText('Category name', 'Night');
    await pressControl('Teal', 'radio');
    await pressControl('Save');

    await screen.findByRole('button', { name: /^Night,/ });
    expect(await readRows(runtime, 'categories')).toContainEqual(
      expect.objectContaining({ id: evening.id, color: 'teal' }),
    );
  });

  it('deletes a category after moving its routines to Uncategorized', async () => {
    await openCategoryManager({
      routines: [createRoutine({ categoryId: morning.id, active: false })],
    });

    await pressControl('Morning, 1 routine');
    await pressControl('Delete category');
    await pressControl('Move and delete');
    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Uncategorized' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Morning' })).not.toBeOnTheScreen();
  });
});
