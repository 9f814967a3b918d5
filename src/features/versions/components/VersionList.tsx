import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { versionStrings } from '@/shared/strings/versions';
import { spacing } from '@/shared/theme/tokens';
import { formatStory } from '@/shared/utils/formatStory';

import { usePreviewPlayback } from '../hooks/usePreviewPlayback';
import type { EarlierVersion } from '../services/earlierVersions';
import { RecordingPreview } from './RecordingPreview';
import { VersionItem } from './VersionItem';

interface VersionListProps {
  versions: EarlierVersion[];
  onReverted: () => void;
}

export function VersionList({ versions, onReverted }: VersionListProps): ReactElement {
  const playback = usePreviewPlayback();

  return (
    <>
      <AppText color="textSecondary" style={styles.hint}>
        {versionStrings.hint}
      </AppText>
      {versions.map((version) => (
        <VersionItem key={version.id} version={version} onReverted={onReverted}>
          {version.kind === 'story' ? (
            <AppText selectable variant="body" typeface="story">
              {formatStory(version.text)}
            </AppText>
          ) : (
            <RecordingPreview voiceNote={version} playback={playback} />
          )}
        </VersionItem>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
});
