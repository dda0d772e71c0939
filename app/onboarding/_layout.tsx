export { OnboardingLayout as default } from '@/templates/OnboardingLayout';
