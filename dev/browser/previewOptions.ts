/** The preview's query parameters, listed in docs/development.md. */
export function getPreviewOption(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}
