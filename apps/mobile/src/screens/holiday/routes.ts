import { HolidayDatesScreen } from './HolidayDatesScreen';
import { HolidayScreen } from './HolidayScreen';

export const holidayRoutes = { Holiday: HolidayScreen, HolidayDates: HolidayDatesScreen };
