import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Artist } from '@/lib/database/schema/records';
import { deleteUnusedFiles } from '@/lib/files/fileUris';
import { useServices } from '@/lib/services/context';
import { presentErrorWithRetry } from '@/shared/feedback/presentError';

import { type ArtistProfile, artistProfileSchema } from '../schema';
import { createArtist, updateArtist } from '../services/artistMutations';
import type { PendingPhoto } from '../services/avatarPhotos';
import { getUnusedAvatarPreset } from '../utils/avatarPresets';
import { getProfileChanges } from '../utils/profileChanges';

interface ArtistFormOptions {
  /** The artist to edit. Without it, the form creates an artist. */
  artist?: Artist;
  /** A new artist starts with a preset that is not among these. */
  usedAvatarRefs?: string[];
}

export interface ArtistForm {
  profile: ArtistProfile;
  pendingPhoto: PendingPhoto | null;
  /** The submissions rejected for a missing name since the name last changed. */
  nameErrorCount: number;
  hasUnsavedChanges: boolean;
  /** Stays true after a successful save, while the screen closes. */
  isSubmitting: boolean;
  isSaved: boolean;
  setName: (name: string) => void;
  setBirthday: (birthday: ArtistProfile['birthday']) => void;
  selectPreset: (presetName: string) => void;
  selectPhoto: (photo: PendingPhoto) => void;
  submitForm: () => void;
}

function createBlankProfile(usedAvatarRefs: string[]): ArtistProfile {
  const avatarRef = getUnusedAvatarPreset(usedAvatarRefs).name;
  return { name: '', birthday: null, avatarKind: 'preset', avatarRef };
}

export function useArtistForm({ artist, usedAvatarRefs = [] }: ArtistFormOptions = {}): ArtistForm {
  const services = useServices();
  const [initialProfile] = useState<ArtistProfile>(artist ?? createBlankProfile(usedAvatarRefs));
  const [profile, setProfile] = useState(initialProfile);
  const [pendingPhoto, setPendingPhoto] = useState<PendingPhoto | null>(null);
  const [nameErrorCount, setNameErrorCount] = useState(0);
  const changes = getProfileChanges(initialProfile, profile);

  const saveMutation = useMutation({
    async mutationFn() {
      if (artist) await updateArtist(services, artist.id, changes, pendingPhoto);
      else await createArtist(services, profile, pendingPhoto);
    },
    onSuccess: () => services.system.playHaptic('success'),
    onError: (error): void => presentErrorWithRetry(error, () => saveMutation.mutate()),
  });
  const isSubmitting = saveMutation.isPending || saveMutation.isSuccess;

  useEffect(() => {
    if (pendingPhoto) return () => void deleteUnusedFiles(services.files, [pendingPhoto.uri]);
  }, [services, pendingPhoto]);

  function updateProfile(fields: Partial<ArtistProfile>): void {
    setProfile((current) => ({ ...current, ...fields }));
  }

  return {
    profile,
    pendingPhoto,
    nameErrorCount,
    hasUnsavedChanges: Object.keys(changes).length > 0 && !saveMutation.isSuccess,
    isSubmitting,
    isSaved: saveMutation.isSuccess,
    setName(name) {
      updateProfile({ name });
      setNameErrorCount(0);
    },
    setBirthday: (birthday) => updateProfile({ birthday }),
    selectPreset(presetName) {
      updateProfile({ avatarKind: 'preset', avatarRef: presetName });
      setPendingPhoto(null);
    },
    selectPhoto(photo) {
      updateProfile({ avatarKind: 'photo', avatarRef: photo.avatarRef });
      setPendingPhoto(photo);
    },
    submitForm() {
      if (!artistProfileSchema.shape.name.safeParse(profile.name).success) {
        setNameErrorCount(nameErrorCount + 1);
        return;
      }
      Keyboard.dismiss();
      saveMutation.mutate();
    },
  };
}
