export { default } from '@/screens/account/OnboardingScreen';
