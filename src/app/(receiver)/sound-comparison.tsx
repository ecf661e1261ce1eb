export { SoundComparisonScreen as default } from '../../features/sound-comparison/sound-comparison-screen';
