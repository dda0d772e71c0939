export { MethodSettings as default } from '@/templates/MethodSettings';
