export function NotificationStatusRow() {
  return null;
}
