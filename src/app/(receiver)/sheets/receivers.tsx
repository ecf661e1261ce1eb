export { ReceiverSwitcherSheet as default } from '../../../features/receivers/receiver-switcher-sheet';
