export { TabNavigator as default } from '@/components/root/TabNavigator';
