export { default } from '@/screens/calendar/NewHolidayScreen';
