export { Crescent as default } from '@/templates/Crescent';
