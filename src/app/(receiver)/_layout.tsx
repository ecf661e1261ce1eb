export { ReceiverLayout as default } from '../../features/shell/receiver-layout';

/** A link to a sheet or a page opens it above the tabs, so that Back leads Home. */
export const unstable_settings = { anchor: '(tabs)' };
