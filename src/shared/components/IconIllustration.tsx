import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { shadows } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';
import type { Size } from '@/shared/types/geometry';

import { CornerSun } from './CornerSun';
import { PaperFan } from './PaperFan';

interface IconIllustrationProps {
  icon: LucideIcon;
  bounds: Size;
}

/** Three blank pages. The front one has `icon` and the corner sun. */
export function IconIllustration({ icon, bounds }: IconIllustrationProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <PaperFan
      items={[icon, null, null]}
      bounds={bounds}
      renderItem={(Glyph, { height }) => (
        <View style={[styles.paper, !Glyph && styles.backPaper, { width: 0.8 * height, height }]}>
          {Glyph && (
            <>
              <CornerSun size={0.3 * height} />
              <Glyph size={0.32 * height} color={colors.textPrimary} strokeWidth={1.25} />
            </>
          )}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.paper,
  },
  backPaper: { opacity: 0.6 },
}));
