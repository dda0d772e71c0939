export { OnboardingMethod as default } from '@/templates/OnboardingMethod';
