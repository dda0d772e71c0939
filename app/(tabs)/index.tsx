export { Today as default } from '@/templates/Today';
