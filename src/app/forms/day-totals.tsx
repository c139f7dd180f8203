export { DayTotalsScreen as default } from '../../features/day-totals/day-totals-screen';
