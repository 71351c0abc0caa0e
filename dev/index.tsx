import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type * as BrowserModule from './browser/BrowserRoot';
import type * as PhoneModule from './phone/PhoneRoot';

// Each root imports modules that exist only on its own platform, so only one may be evaluated.
registerRootComponent(
  Platform.OS === 'web'
    ? (require('./browser/BrowserRoot') as typeof BrowserModule).BrowserRoot
    : (require('./phone/PhoneRoot') as typeof PhoneModule).PhoneRoot,
);
