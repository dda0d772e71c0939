export { TabsLayout as default } from '@/templates/TabsLayout';
