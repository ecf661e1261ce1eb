export { SoundScreen as default } from '../../features/sound/sound-screen';
