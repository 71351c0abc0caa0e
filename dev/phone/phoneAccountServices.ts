import type { AccountServices } from '@Services/Auth/accountServices';
import { createNativeAccountServices } from '@Services/Auth/nativeAccountServices';

export function createPhoneAccountServices(): AccountServices {
  return createNativeAccountServices();
}
