export { OnboardingLanguage as default } from '@/templates/OnboardingLanguage';
