import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { CreditsSheet } from './CreditsSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SettingsSection } from './SettingsSection';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const [openSheet, setOpenSheet] = useState<'credits' | 'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SettingsSection title="About">
        <ListRow icon={Info} label="Data credits" onPress={() => setOpenSheet('credits')} />
      </SettingsSection>
      <SettingsSection title="Account">
        <ListRow icon={LogOut} label="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow icon={Trash} label="Delete account" isDestructive onPress={() => setOpenSheet('delete')} />
      </SettingsSection>
      {openSheet === 'credits' && <CreditsSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
