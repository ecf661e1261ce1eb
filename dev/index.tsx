import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '../src/app-root';
import { DevPanel } from './panel/dev-panel';
import { Preview } from './preview';

const options = globalThis.previewOptions ?? {};
const preview = new Preview(options);
globalThis.preview = preview;

registerRootComponent(() => (
  <>
    <AppRoot services={preview.standIns.services} runtime={preview.runtime} />
    {!options.isPanelHidden && <DevPanel preview={preview} />}
  </>
));
