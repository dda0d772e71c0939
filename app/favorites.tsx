export { Favorites as default } from '@/templates/Favorites';
