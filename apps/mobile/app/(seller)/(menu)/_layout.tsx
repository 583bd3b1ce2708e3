export { MenuNavigator as default } from '@/components/layout/menu-navigator';
