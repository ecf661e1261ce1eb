export { SoundCheckScreen as default } from '../../features/sound-check/sound-check-screen';
