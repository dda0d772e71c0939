export { SkyMap as default } from '@/templates/SkyMap';
