import { View } from 'react-native';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'tone' | 'disabled'> {
  chosen?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** A sheet of options that closes when one is taken. */
export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-1">
        {items.map(({ chosen, onPress, ...item }, at) => (
          <Row
            key={at}
            {...item}
            aria-current={chosen}
            trailing={chosen && <Icon name="checkmark" tone="link" size={24} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
