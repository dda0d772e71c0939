export { EditPlace as default } from '@/templates/EditPlace';
