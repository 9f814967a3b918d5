import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rocket from 'lucide-react-native/icons/rocket';
import Sun from 'lucide-react-native/icons/sun';
import Turtle from 'lucide-react-native/icons/turtle';

import type { artistStrings } from '@/shared/strings/artists';
import { avatarColors } from '@/shared/theme/tokens';

import { DEFAULT_AVATAR_REF } from '../schema';

interface AvatarPreset {
  /** Stored as `avatarRef`, so it must never change. */
  name: keyof typeof artistStrings.presetLabels;
  icon: LucideIcon;
  color: string;
}

export const AVATAR_PRESETS: AvatarPreset[] = [
  { name: DEFAULT_AVATAR_REF, icon: Cat, color: avatarColors.orange },
  { name: 'rabbit', icon: Rabbit, color: avatarColors.pink },
  { name: 'turtle', icon: Turtle, color: avatarColors.green },
  { name: 'fish', icon: Fish, color: avatarColors.blue },
  { name: 'rocket', icon: Rocket, color: avatarColors.indigo },
  { name: 'bird', icon: Bird, color: avatarColors.teal },
  { name: 'flower', icon: Flower, color: avatarColors.purple },
  { name: 'dog', icon: Dog, color: avatarColors.brown },
  { name: 'sun', icon: Sun, color: avatarColors.gold },
];

const DEFAULT_AVATAR_PRESET = AVATAR_PRESETS[0];

/** Returns the preset named `avatarRef`, or the default for a photo path or an unknown name. */
export function getAvatarPreset(avatarRef: string): AvatarPreset {
  return AVATAR_PRESETS.find(({ name }) => name === avatarRef) ?? DEFAULT_AVATAR_PRESET;
}

/** Returns the first preset that is not in `usedAvatarRefs`, or the default if every preset is. */
export function getUnusedAvatarPreset(usedAvatarRefs: string[]): AvatarPreset {
  return AVATAR_PRESETS.find(({ name }) => !usedAvatarRefs.includes(name)) ?? DEFAULT_AVATAR_PRESET;
}
