import { createNativeServices } from '@Services/nativeServices';
import { defineBackgroundTasks } from '@Store/Reminders/nativeBackgroundTasks';

import { App } from '../../App';
import { createPhoneAccountServices } from './phoneAccountServices';

const services = { ...createNativeServices(), ...createPhoneAccountServices() };

defineBackgroundTasks(services);

export function PhoneRoot() {
  return <App services={services} />;
}
