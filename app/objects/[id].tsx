export { ObjectDetail as default } from '@/templates/ObjectDetail';
