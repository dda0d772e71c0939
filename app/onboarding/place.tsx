export { OnboardingPlace as default } from '@/templates/OnboardingPlace';
