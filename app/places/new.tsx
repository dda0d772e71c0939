export { NewPlace as default } from '@/templates/NewPlace';
