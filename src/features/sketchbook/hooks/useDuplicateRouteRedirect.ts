import { router, useLocalSearchParams } from 'expo-router';
import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/**
 * A link that arrives while another screen is open pushes a second Sketchbook. This closes it,
 * passes its `drawingId` to the first Sketchbook, and returns true until then.
 */
export function useDuplicateRouteRedirect(): boolean {
  const route = useRoute();
  const { drawingId } = useLocalSearchParams<{ drawingId?: string }>();
  const isDuplicate = useNavigationState(
    ({ routes }) =>
      routes.filter(({ name }) => name === route.name).findIndex(({ key }) => key === route.key) >
      0,
  );

  useEffect(() => {
    if (!isDuplicate) return;
    router.back();
    router.dismissTo({ pathname: '/', params: { drawingId } });
  }, [isDuplicate, drawingId]);

  return isDuplicate;
}
