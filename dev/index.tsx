import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '../src/app-root';
import { Preview } from './preview';

const preview = new Preview(globalThis.previewOptions ?? {});
globalThis.preview = preview;

registerRootComponent(() => (
  <AppRoot services={preview.standIns.services} runtime={preview.runtime} />
));
