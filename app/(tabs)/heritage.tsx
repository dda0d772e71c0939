export { Heritage as default } from '@/templates/Heritage';
