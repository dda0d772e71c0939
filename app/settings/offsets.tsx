export { OffsetSettings as default } from '@/templates/OffsetSettings';
