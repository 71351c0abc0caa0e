import { expect, openApp, test } from './support/preview';
import { addRoutineWithReminder } from './support/reminders';

test('acceptance check 8: a reminder saves while denied, and a banner explains', async ({
  page,
}) => {
  const banner = page.getByRole('button', { name: /Reminders are off/ });
  await openApp(page, { notifications: 'denied' });

  await addRoutineWithReminder(page);
  await expect(banner).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Turned off in system settings')).toBeVisible();
  await banner.click();
  await expect(page.getByRole('button', { name: 'Notifications Allowed' })).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a due reminder appears, returns after Snooze, and completes with Done', async ({ page }) => {
  const notification = page.getByRole('group', { name: 'Notification: Stretch' });
  await page.clock.install();
  await openApp(page, { now: '2027-03-18T07:50:00Z' });
  await addRoutineWithReminder(page);
  await expect(page.getByText('08:00').first()).toBeVisible();

  await page.clock.fastForward('10:00');
  await notification.getByRole('button', { name: 'Snooze 10 min' }).click();
  await expect(page.getByText("We'll remind you again in 10 minutes")).toBeVisible();
  await page.clock.fastForward('10:00');
  await notification.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
  await expect(notification).toBeHidden();
});
