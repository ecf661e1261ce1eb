import { createNewReceiver } from '../src/actions/connection-test';
import type { SimulatedReceiver } from '../src/demo/simulated-receiver';
import type { Scene, SceneFields } from '../src/domain/scene';
import type { AppStore } from '../src/storage/app-store';
import { addReceiver } from '../src/storage/receivers';
import { addScene } from '../src/storage/scenes';

const DEFAULT_SCENE_FIELDS: SceneFields = {
  name: 'Movie night',
  icon: 'popcorn',
  inputCode: 'MPLAY',
  volumeRaw: 52.5,
  soundMode: 'MOVIE',
  soundFavoriteSlot: null,
  zone2Action: 'none',
  zone2InputCode: null,
  zone2VolumeRaw: null,
};

export const SAMPLE_SCENES: Partial<SceneFields>[] = [
  {},
  { name: 'Gaming', icon: 'gamepad', inputCode: 'GAME1', volumeRaw: 48, soundMode: 'GAME' },
  { name: 'Vinyl', icon: 'disc', inputCode: 'PHONO', volumeRaw: 50, soundMode: 'PURE DIRECT' },
  {
    name: 'Patio party',
    icon: 'sun',
    inputCode: 'NET',
    volumeRaw: 45,
    soundMode: null,
    zone2Action: 'on',
  },
];

/** Stores the simulator's address without Setup; the first connection reads the rest. */
export function addSimulatedReceiver(store: AppStore, { options }: SimulatedReceiver): string {
  const receiver = createNewReceiver({ host: options.host, name: options.friendlyName });
  addReceiver(store, receiver, []);
  return receiver.id;
}

export function addSampleScene(
  store: AppStore,
  receiverId: string,
  fields: Partial<SceneFields> = {},
): Scene {
  return addScene(store, receiverId, { ...DEFAULT_SCENE_FIELDS, ...fields });
}
