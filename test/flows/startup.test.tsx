import { createFakeServices } from '@Test/fakes/fakeServices';
import { pressControl, renderApp } from '@Test/support/renderApp';
import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { silenceErrorReports } from '../support/faults';

function createSilentServices() {
  const services = createFakeServices();
  silenceErrorReports(services);
  return services;
}

it('opens on Today', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('offers a routine and an event behind the create button', async () => {
  await renderApp();

  await pressControl('Add');

  expect(await screen.findByRole('button', { name: 'Routine' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Event' })).toBeOnTheScreen();
});

it('shows the recovery screen when the database cannot be opened, and retries', async () => {
  const services = createSilentServices();
  services.openSqlite.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  render(<App services={services} />);

  expect(await screen.findByText("Couldn't open your data")).toBeOnTheScreen();
  await pressControl('Try again');

  expect(await screen.findByLabelText('Daily quote')).toBeOnTheScreen();
});

it('leaves a database from a newer release untouched', async () => {
  const services = createSilentServices();
  await services.sqlite.execute('PRAGMA user_version = 999');
  render(<App services={services} />);

  expect(await screen.findByText(/A newer version of Taproot/)).toBeOnTheScreen();
  expect(await services.sqlite.query('PRAGMA user_version')).toEqual([[999]]);
});

it('catches a render failure and recovers on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createSilentServices();
  services.systemAppearance.apply.mockImplementationOnce(() => {
    throw new Error('Native view failure');
  });
  render(<App services={services} />);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Try again');

  expect(await screen.findByLabelText('Daily quote')).toBeOnTheScreen();
});
