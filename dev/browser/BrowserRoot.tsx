import { use } from 'react';

import { App } from '../../App';
import { createBrowserAccountServices } from './browserAccountServices';
import { createBrowserBackupServices } from './browserBackupServices';
import { createBrowserDeviceServices } from './browserDeviceServices';
import { createBrowserPhotoServices } from './browserPhotoServices';
import { installBrowserPolyfills } from './browserPolyfills';
import { createBrowserReminderServices } from './browserReminderServices';
import { PhoneFrame } from './PhoneFrame';
import { preparePreview } from './preparePreview';
import { simulateFailures } from './simulatedFailures';

installBrowserPolyfills();

const deviceServices = createBrowserDeviceServices();

const { services, startFailures } = simulateFailures({
  ...deviceServices,
  ...createBrowserPhotoServices(),
  ...createBrowserReminderServices(deviceServices.clock),
  ...createBrowserAccountServices(),
  ...createBrowserBackupServices(),
});

// When the database cannot be opened, App shows its recovery screen.
const preparation = preparePreview(services).then(startFailures, services.reportError);

export function BrowserRoot() {
  use(preparation);
  return (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  );
}
