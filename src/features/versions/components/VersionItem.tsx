import { compact } from 'es-toolkit/array';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { countRemainingDays } from '@/lib/database/retention';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { TextButton } from '@/shared/components/TextButton';
import { deletionStrings } from '@/shared/strings/deletion';
import { versionStrings } from '@/shared/strings/versions';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { spacing } from '@/shared/theme/tokens';
import { formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import { useVersionActions } from '../hooks/useEarlierVersions';
import type { EarlierVersion } from '../services/earlierVersions';

interface VersionItemProps {
  version: EarlierVersion;
  onReverted: () => void;
  /** The story's text or the recording's player. */
  children: ReactNode;
}

export function VersionItem({ version, onReverted, children }: VersionItemProps): ReactElement {
  const styles = useStyles();
  const { getCurrentTime } = useServices();
  const [now] = useState(getCurrentTime);
  const { isPending, revertToVersion, confirmPurge } = useVersionActions(version, onReverted);
  const { retention } = version;
  const title =
    version.kind === 'story'
      ? versionStrings.story
      : versionStrings.formatVoiceNote(formatCalendarDate(toCalendarDate(version.createdAt)));
  const remainingDays =
    retention && deletionStrings.formatRemainingDays(countRemainingDays(retention, now));

  return (
    <View style={styles.item}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {compact([title, remainingDays]).join(' · ')}
      </AppText>
      {children}
      <View style={styles.actions}>
        <TextButton
          icon={Undo2}
          label={versionStrings.bringBack}
          disabled={isPending}
          onPress={revertToVersion}
          style={styles.revertButton}
        />
        <IconButton
          icon={Trash}
          label={versionStrings.purgeLabel}
          disabled={isPending}
          onPress={confirmPurge}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.separator },
  title: { marginBottom: spacing.sm },
  // Aligns the icons, not their touch targets, with the margins.
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
  },
  revertButton: { gap: spacing.sm },
}));
