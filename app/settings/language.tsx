export { LanguageSettings as default } from '@/templates/LanguageSettings';
