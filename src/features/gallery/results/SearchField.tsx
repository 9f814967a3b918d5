import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { LimitedTextInput } from '@/shared/components/LimitedTextInput';
import { Touchable } from '@/shared/components/Touchable';
import { galleryStrings } from '@/shared/strings/gallery';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon icon={Search} size={sizes.smallIcon} color="textSecondary" />
      <LimitedTextInput
        role="searchbox"
        aria-label={galleryStrings.search}
        placeholder={galleryStrings.searchPlaceholder}
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={value === ''}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScales.bar}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={galleryStrings.clearSearch}
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon icon={CircleX} size={sizes.smallIcon} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: sizes.screenMargin,
    marginRight: spacing.xs,
    paddingLeft: 12,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceInset,
  },
  input: { flex: 1, minWidth: 0, height: sizes.touchTarget, paddingLeft: spacing.sm },
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
