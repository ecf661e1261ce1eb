export { RecoveryScreen as ErrorBoundary } from '../features/shell/recovery-screen';
export { RootLayout as default } from '../features/shell/root-layout';
