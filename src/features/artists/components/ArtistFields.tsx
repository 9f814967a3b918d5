import type { ReactElement } from 'react';

import { ListSection } from '@/shared/components/ListSection';
import { artistStrings } from '@/shared/strings/artists';

import type { ArtistForm } from '../hooks/useArtistForm';
import { AvatarPicker } from './AvatarPicker';
import { BirthdayField } from './BirthdayField';
import { NameField } from './NameField';

interface ArtistFieldsProps {
  form: ArtistForm;
}

export function ArtistFields({ form }: ArtistFieldsProps): ReactElement {
  return (
    <>
      <ListSection title={artistStrings.name}>
        <NameField
          name={form.profile.name}
          errorCount={form.nameErrorCount}
          onChange={form.setName}
        />
      </ListSection>
      <BirthdayField birthday={form.profile.birthday} onChange={form.setBirthday} />
      <ListSection title={artistStrings.picture}>
        <AvatarPicker form={form} />
      </ListSection>
    </>
  );
}
