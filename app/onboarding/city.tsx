export { OnboardingCity as default } from '@/templates/OnboardingCity';
