export { UnknownLinkRedirect as default } from '../features/shell/unknown-link-redirect';
