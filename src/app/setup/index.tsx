export { DiscoveryScreen as default } from '../../features/setup/discovery-screen';
