export { Places as default } from '@/templates/Places';
