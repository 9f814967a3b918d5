import type { ReactElement } from 'react';

import type { ArtistForm } from '../hooks/useArtistForm';
import { Avatar } from './Avatar';
import { AvatarPhoto } from './AvatarPhoto';

interface AvatarPreviewProps {
  form: ArtistForm;
  size: number;
}

/** The avatar that is selected in `form`, saved or not. */
export function AvatarPreview({ form, size }: AvatarPreviewProps): ReactElement {
  if (form.pendingPhoto) return <AvatarPhoto uri={form.pendingPhoto.uri} size={size} />;
  return <Avatar artist={form.profile} size={size} />;
}
