import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';

export interface MenuItem extends ListRowProps {
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** Calls `onClose`, then the chosen item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        {items.map((item, index) => (
          <ListRow
            key={index}
            accessory={null}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
