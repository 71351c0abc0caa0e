export function createFakeAccountServices() {
  return { accountPlaceholder: undefined };
}
