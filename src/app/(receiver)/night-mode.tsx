export { NightModeScreen as default } from '../../features/settings/night-mode-screen';
