import type { AccountServices } from '@Services/Auth/accountServices';

export function createBrowserAccountServices(): AccountServices {
  return {};
}
