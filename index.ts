import { createNativeServices } from '@Services/nativeServices';
import { defineBackgroundTasks } from '@Store/Reminders/nativeBackgroundTasks';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';

const services = createNativeServices();

defineBackgroundTasks(services);
registerRootComponent(() => createElement(App, { services }));
