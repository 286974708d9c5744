export { ServiceTimeScreen as default } from '@/screens/largeScreens';
