export { RouteFormScreen as default } from '@/screens/largeScreens';
