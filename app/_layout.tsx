export { RootNavigator as default } from '@/components/root/RootNavigator';
export { RecoveryScreen as ErrorBoundary } from '@/components/root/StatusScreens';
