import type { ReactNode } from 'react';
import { AccountContext } from '@/hooks/useAccount';
import { useAuthStore } from '@/hooks/useApp';

/** Provides the signed-in account. `children` unmount with it, so no state passes from one account to the next. */
export function SignedInBoundary({ children }: { children: ReactNode }) {
  const account = useAuthStore((state) => state.account);
  if (!account) return null;
  return (
    <AccountContext key={account.uid} value={account}>
      {children}
    </AccountContext>
  );
}
