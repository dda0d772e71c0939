export { StackLayout as default } from '@/templates/StackLayout';
