export { default } from '@/screens/calendar/EditHolidayScreen';
