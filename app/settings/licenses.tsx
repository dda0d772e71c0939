export { Licenses as default } from '@/templates/Licenses';
