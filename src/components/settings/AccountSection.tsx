import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SettingsSection } from './SettingsSection';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SettingsSection title="Account">
        <ListRow icon={LogOut} label="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow icon={Trash} label="Delete account" isDestructive onPress={() => setOpenSheet('delete')} />
      </SettingsSection>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
