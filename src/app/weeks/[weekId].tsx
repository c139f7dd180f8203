export { WeekDetailScreen as default } from '../../features/history/week-detail-screen';
