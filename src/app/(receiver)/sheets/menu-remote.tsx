export { MenuRemoteSheet as default } from '../../../features/menu-remote/menu-remote-sheet';
