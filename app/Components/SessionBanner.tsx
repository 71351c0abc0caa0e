export function SessionBanner() {
  return null;
}
