export { HighLatitudeSettings as default } from '@/templates/HighLatitudeSettings';
