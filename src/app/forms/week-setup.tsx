export { WeekSetupScreen as default } from '../../features/week-plan/week-setup-screen';
