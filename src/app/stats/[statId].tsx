export { StatScreen as default } from '../../features/stat-detail/stat-screen';
