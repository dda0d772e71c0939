export { AsrSchoolSettings as default } from '@/templates/AsrSchoolSettings';
