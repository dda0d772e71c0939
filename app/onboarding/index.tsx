export { OnboardingStart as default } from '@/templates/OnboardingStart';
