export { SpreadsheetsScreen as default } from '../../../features/spreadsheets/spreadsheets-screen';
