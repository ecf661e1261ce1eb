export { SetupLayout as default } from '../../features/setup/setup-layout';

/** A link to a later step opens it above the search, so that Back has a destination. */
export const unstable_settings = { anchor: 'index' };
