import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useLegalLinks } from '@/hooks/useLegalLinks';
import { CreditsSheet } from './CreditsSheet';
import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  const legalLinks = useLegalLinks();
  const [isCreditsSheetOpen, setIsCreditsSheetOpen] = useState(false);
  return (
    <>
      <SettingsSection title="About">
        {legalLinks.map((link) => (
          <LinkRow key={link.label} icon={FileText} {...link} />
        ))}
        <ListRow icon={Info} label="Data credits" onPress={() => setIsCreditsSheetOpen(true)} />
      </SettingsSection>
      {isCreditsSheetOpen && <CreditsSheet onClose={() => setIsCreditsSheetOpen(false)} />}
    </>
  );
}
