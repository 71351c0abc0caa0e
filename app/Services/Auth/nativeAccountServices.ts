import type { AccountServices } from './accountServices';

export function createNativeAccountServices(): AccountServices {
  return {};
}
