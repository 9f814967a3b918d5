import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useColors } from '@/shared/theme/useColors';

import { ListItem, type ListItemProps } from './ListItem';

interface SwitchItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'icon' | 'hasSeparator'
> {
  value: boolean;
  /** Must update `value` in the next render. Otherwise the native switch slides back. */
  onChange: (value: boolean) => void;
}

export function SwitchItem({ value, onChange, ...itemProps }: SwitchItemProps): ReactElement {
  const colors = useColors();

  return (
    <ListItem
      {...itemProps}
      trailing={
        <Switch
          accessibilityLabel={itemProps.title}
          value={value}
          trackColor={{ true: colors.controlActive, false: colors.separator }}
          onValueChange={onChange}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
