import { Redirect, useLocalSearchParams } from 'expo-router';
import { CodeScreen } from '@/components/onboarding/CodeScreen';

export default function CodeRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeScreen email={email} /> : <Redirect href="/email" />;
}
