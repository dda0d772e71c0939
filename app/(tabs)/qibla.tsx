export { Qibla as default } from '@/templates/Qibla';
