export { ManualAddressScreen as default } from '../../features/setup/manual-address-screen';
