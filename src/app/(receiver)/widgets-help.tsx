export { WidgetsHelpScreen as default } from '../../features/widgets-help/widgets-help-screen';
