import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { useIsWindowWide } from '@/shared/hooks/windowSize';

import { BottomSheet } from './BottomSheet';
import { ListItem } from './ListItem';

export interface MenuItem extends ComponentProps<typeof ListItem> {
  onPress: () => void;
}

interface MenuProps {
  title?: string;
  items: MenuItem[];
  renderButton: (openMenu: () => void) => ReactElement;
}

/** A button whose `items` open at the button in a wide window, and in a bottom sheet otherwise. */
export function Menu({ title, items, renderButton }: MenuProps): ReactElement {
  const buttonRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const isWindowWide = useIsWindowWide();

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <View ref={buttonRef} collapsable={false}>
      {renderButton(() => setIsOpen(true))}
      <BottomSheet
        isOpen={isOpen}
        title={title}
        anchorRef={isWindowWide ? buttonRef : undefined}
        onDismiss={() => setIsOpen(false)}
      >
        {items.map((item, index) => (
          <ListItem
            key={index}
            {...item}
            hasSeparator={index < items.length - 1}
            onPress={() => selectItem(item)}
          />
        ))}
      </BottomSheet>
    </View>
  );
}
