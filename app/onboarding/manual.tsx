export { OnboardingManual as default } from '@/templates/OnboardingManual';
