export { NotificationSettings as default } from '@/templates/NotificationSettings';
