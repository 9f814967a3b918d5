import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { exportImages } from '../services/exportImages';

/** Returns a function that shares the plain images of drawings, deleted or not. */
export function useShareDrawings(): (ids: string[]) => void {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (ids: string[]) => exportImages(services, ids, 'shareSheet'),
  });

  return (ids) => {
    // A second export would delete the files that the first one is sharing.
    if (!isPending) mutate(ids);
  };
}
