export { ConnectionTestScreen as default } from '../../features/setup/connection-test-screen';
