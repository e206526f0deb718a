import { Linking } from 'react-native';
import { useToast } from './useToast';

/** The returned function opens `url` in the system browser, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  return (url) => void Linking.openURL(url).catch(() => showToast("Couldn't open the link.", 'error'));
}
