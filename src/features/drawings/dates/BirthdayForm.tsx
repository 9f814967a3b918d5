import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getTypicalBirthday, updateArtist } from '@/features/artists';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { DayPicker } from '@/shared/components/DayPicker';
import { useToday } from '@/shared/hooks/appState';
import { drawnDateStrings } from '@/shared/strings/drawings';

interface BirthdayFormProps {
  artist: Artist;
}

/** Asks for the birthday that dating by age needs. */
export function BirthdayForm({ artist }: BirthdayFormProps): ReactElement {
  const services = useServices();
  const today = useToday();
  const [birthday, setBirthday] = useState(getTypicalBirthday(today));
  const saveMutation = useMutation({
    mutationFn: () => updateArtist(services, artist.id, { birthday }),
  });

  return (
    <>
      <AppText color="textSecondary" isCentered>
        {drawnDateStrings.formatBirthdayRequest(artist.name)}
      </AppText>
      <DayPicker value={birthday} onChange={setBirthday} />
      <Button
        label={drawnDateStrings.saveBirthday}
        isBusy={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
    </>
  );
}
