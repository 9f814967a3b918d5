import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { Spinner } from '@/shared/components/Spinner';
import { Touchable } from '@/shared/components/Touchable';
import { artistStrings } from '@/shared/strings/artists';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';

import type { ArtistForm } from '../hooks/useArtistForm';
import { pickAvatarPhoto } from '../services/avatarPhotos';
import { AVATAR_PRESETS } from '../utils/avatarPresets';
import { AvatarPreview } from './AvatarPreview';
import { IconBadge } from './IconBadge';

const AVATAR_SIZE = 58;
const OPTION_SIZE = 66;

interface AvatarPickerProps {
  form: ArtistForm;
}

export function AvatarPicker({ form }: AvatarPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const services = useServices();
  const { profile } = form;
  const pickPhotoMutation = useMutation({
    mutationFn: () => pickAvatarPhoto(services),
    onSuccess(photo) {
      if (photo) form.selectPhoto(photo);
    },
  });

  function selectPreset(presetName: string): void {
    services.system.playHaptic('selection');
    form.selectPreset(presetName);
  }

  function renderPhoto(): ReactElement {
    if (pickPhotoMutation.isPending) return <Spinner color="textSecondary" />;
    if (profile.avatarKind === 'photo') return <AvatarPreview form={form} size={AVATAR_SIZE} />;
    return <IconBadge icon={ImagePlus} color={colors.textSecondary} size={AVATAR_SIZE} />;
  }

  return (
    <View role="radiogroup" aria-label={artistStrings.picture} style={styles.grid}>
      {AVATAR_PRESETS.map(({ name, icon, color }) => (
        <AvatarOption
          key={name}
          label={artistStrings.presetLabels[name]}
          isSelected={profile.avatarRef === name}
          onPress={() => selectPreset(name)}
        >
          <IconBadge icon={icon} color={color} size={AVATAR_SIZE} />
        </AvatarOption>
      ))}
      <AvatarOption
        label={artistStrings.choosePhoto}
        isSelected={profile.avatarKind === 'photo'}
        onPress={pickPhotoMutation.isPending ? undefined : () => pickPhotoMutation.mutate()}
      >
        {renderPhoto()}
      </AvatarOption>
    </View>
  );
}

interface AvatarOptionProps {
  label: string;
  isSelected: boolean;
  onPress?: () => void;
  children: ReactNode;
}

function AvatarOption({ label, isSelected, onPress, children }: AvatarOptionProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
    marginTop: spacing.xs,
    marginHorizontal: -6,
  },
  option: { flexBasis: '19%', flexGrow: 1, alignItems: 'center' },
  ring: {
    width: OPTION_SIZE,
    height: OPTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedRing: { borderWidth: 2, borderColor: colors.textPrimary },
}));
