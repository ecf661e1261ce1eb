export { SignalScreen as default } from '../../features/signal/signal-screen';
