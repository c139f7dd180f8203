export { RootStack as default } from '../components/root-stack';
