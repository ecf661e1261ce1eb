import { router } from 'expo-router';

import { Runtime } from '../src/actions/runtime';
import type { SimulatorOptions } from '../src/demo/simulator-options';
import type { Preferences } from '../src/domain/preferences';
import type { SceneFields } from '../src/domain/scene';
import { updatePreferences } from '../src/storage/preferences';
import { WidgetBridge } from '../src/widgets/widget-bridge';
import { addSampleScene, addSimulatedReceiver } from './sample-data';
import { createBrowserPersistence } from './stand-ins/browser-persistence';
import { StandIns } from './stand-ins/stand-ins';

export interface PreviewOptions {
  simulator?: Partial<SimulatorOptions>;
  isPanelHidden?: boolean;
  /** The phone's text size setting, as layouts read it. `scaleText` enlarges the text itself. */
  fontScale?: number;
}

declare global {
  /** Set by a browser test before the page loads. */
  var previewOptions: PreviewOptions | undefined;
  /** Lets browser tests and the browser's console reach the stand-ins. */
  var preview: Preview;
}

/** The app's runtime on stand-ins, with shortcuts for arranging a state. */
export class Preview {
  readonly router = router;
  readonly standIns: StandIns;
  readonly runtime: Runtime;
  readonly widgetBridge: WidgetBridge;

  constructor({ simulator }: PreviewOptions) {
    this.standIns = new StandIns({ persistence: createBrowserPersistence(), simulator });
    this.runtime = new Runtime(this.standIns.services);
    this.widgetBridge = new WidgetBridge(this.runtime, this.standIns.services.widgets);
  }

  async addReceiver(room: 'livingRoom' | 'study', scenes: Partial<SceneFields>[]): Promise<string> {
    await this.runtime.storage.loadStore();
    const receiverId = addSimulatedReceiver(this.runtime.store, this.standIns[room]);
    scenes.forEach((fields) => addSampleScene(this.runtime.store, receiverId, fields));
    return receiverId;
  }

  updatePreferences(patch: Partial<Preferences>): void {
    updatePreferences(this.runtime.store, patch);
  }
}
