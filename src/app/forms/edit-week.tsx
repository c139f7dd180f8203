export { EditWeekScreen as default } from '../../features/week-plan/edit-week-screen';
