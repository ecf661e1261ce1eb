import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { AppRoot } from '../src/app-root';
import { labelRouteDialogs } from './label-route-dialogs';
import { DevPanel } from './panel/dev-panel';
import { Preview } from './preview';

const options = globalThis.previewOptions ?? {};
const preview = new Preview(options);
globalThis.preview = preview;
Dimensions.get('window').fontScale = options.fontScale ?? 1;
labelRouteDialogs();

registerRootComponent(() => (
  <>
    <AppRoot services={preview.standIns.services} runtime={preview.runtime} />
    {!options.isPanelHidden && <DevPanel preview={preview} />}
  </>
));
