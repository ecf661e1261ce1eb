export { SleepSheet as default } from '../../../features/sleep/sleep-sheet';
