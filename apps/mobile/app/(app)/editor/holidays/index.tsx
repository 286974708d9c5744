export { default } from '@/screens/calendar/LocalHolidaysScreen';
