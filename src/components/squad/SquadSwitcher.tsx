import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { useIsOnline } from '@/hooks/useAccount';
import { formatCount } from '@/logic/format/measurement';
import type { Squad } from '@/logic/squad/squad';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface SquadSwitcherProps {
  squads: Squad[];
  selectedSquad: Squad;
  onCreate(): void;
  onJoin(): void;
}

export function SquadSwitcher({ squads, selectedSquad, onCreate, onJoin }: SquadSwitcherProps) {
  const { colors } = useTheme();
  const isDisabled = !useIsOnline();
  const selectSquad = useSquadStore((state) => state.selectSquad);
  const [isOpen, setIsOpen] = useState(false);
  const items: MenuItem[] = [
    ...squads.map((squad) => ({
      label: squad.name,
      description: formatCount(squad.memberCount, 'member'),
      icon: Users,
      accessory: squad.id === selectedSquad.id && <Check size={20} color={colors.accent} />,
      onPress: () => selectSquad(squad.id),
    })),
    { label: 'Create a squad', icon: Plus, isDisabled, onPress: onCreate },
    { label: 'Join with code', icon: Ticket, isDisabled, onPress: onJoin },
  ];
  return (
    <>
      <Touchable
        label={`${selectedSquad.name}, switch squad`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" color="accent" numberOfLines={1} style={styles.name}>
          {selectedSquad.name}
        </AppText>
        <View>
          <ChevronDown size={16} color={colors.accent} />
        </View>
      </Touchable>
      {isOpen && <MenuSheet title="Your squads" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The target extends over the title below it, so that the header has the same height as on the other tabs.
  button: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: 25,
    marginBottom: -27,
  },
  name: { flexShrink: 1 },
});
