export { TipJarScreen as default } from '../../features/tips/tip-jar-screen';
