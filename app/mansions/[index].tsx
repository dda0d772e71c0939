export { MansionDetail as default } from '@/templates/MansionDetail';
