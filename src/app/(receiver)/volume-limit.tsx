export { VolumeLimitScreen as default } from '../../features/settings/volume-limit-screen';
