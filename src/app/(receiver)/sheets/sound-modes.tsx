export { SoundModesSheet as default } from '../../../features/sound-modes/sound-modes-sheet';
