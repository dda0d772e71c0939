export { HijriDateSettings as default } from '@/templates/HijriDateSettings';
