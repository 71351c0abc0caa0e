export function LaunchQuote() {
  return null;
}
