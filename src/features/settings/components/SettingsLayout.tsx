import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Illustration, PanelIllustration } from '@/shared/components/Illustration';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SidePanelLayout, useHasTwoColumns } from '@/shared/components/SidePanelLayout';
import { sizes } from '@/shared/theme/tokens';

interface SettingsLayoutProps {
  title: string;
  children: ReactNode;
}

/** The screen that Settings and Privacy share. An iPad adds the illustration above or beside it. */
export function SettingsLayout({ title, children }: SettingsLayoutProps): ReactElement {
  const isWindowWide = useWindowDimensions().width > sizes.maxContentWidth;
  const hasTwoColumns = useHasTwoColumns();

  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader />
      <SidePanelLayout panel={<PanelIllustration />}>
        <ScrollContent>
          {isWindowWide && !hasTwoColumns && <Illustration />}
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          {children}
        </ScrollContent>
      </SidePanelLayout>
    </Screen>
  );
}
