import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestArtist, addTestDrawings } from '@dev/testing/fixtures';
import { addTestVoiceNote } from '@dev/testing/voiceNoteFixtures';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { deleteDrawings, editDrawings } from '@/features/drawings';

import { AppProviders } from './AppProviders';

// The browser tests cover behavior. These render every route with React Native's iOS components,
// which reject what a browser accepts, such as a string outside Text.

// The router's testing library installs Reanimated's mock, where these hooks are incomplete.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useFrameCallback: () => ({ setActive() {} }),
  useReducedMotion: () => false,
  useScrollOffset: () => ({ get: () => 0, set() {} }),
}));

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  persist() {},
};

async function createSketchbook() {
  const services = createTestServices();
  await setTestPremium(services, true);
  const artist = await addTestArtist(services);
  const [drawingId, deletedId] = await addTestDrawings(services, artist.id, 2);
  await editDrawings(services, [drawingId], { title: 'Spotty', note: 'He eats flowers.' });
  await addTestVoiceNote(services, drawingId);
  await deleteDrawings(services, [deletedId]);
  return { services, artistId: artist.id, drawingId };
}

function renderApp(services, initialUrl) {
  renderRouter('src/app', {
    initialUrl,
    unstable_validateStringsRenderedWithinText: true,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}

/** Jest has no layout engine, so this gives each view a size while it waits for `text`. */
function findTextAfterLayout(text) {
  return waitFor(
    () => {
      const views = screen.root.findAll((node) => node.type === 'View' && node.props.onLayout);
      act(() => views.forEach((view) => view.props.onLayout(LAYOUT_EVENT)));
      return screen.getByText(text);
    },
    { timeout: 5000 },
  );
}

test('renders Artist setup on a fresh install', async () => {
  const services = createTestServices();
  // Opens the database before `renderRouter` installs fake timers.
  await services.database.read(async () => {});

  renderApp(services, '/');

  expect(await findTextAfterLayout(/Who is the artist\?/)).toBeOnTheScreen();
});

test.each([
  ['/', 'Listen'],
  ['/all', 'Mia’s drawings'],
  ['/capture', 'Today'],
  ['/drawings/:drawingId', '0:24'],
  ['/drawings/:drawingId/crop', 'Reset to auto'],
  ['/artists/new', 'Birthday'],
  ['/artists/:artistId', 'Birthday'],
  ['/year-in-review', /year in drawings/],
  ['/album', 'Create album'],
  ['/recently-deleted', '30 days left'],
  ['/settings', 'Sync with iCloud'],
  ['/paywall', 'Welcome to Premium'],
  ['/privacy', 'We collect nothing'],
])('renders %s', async (route, expectedText) => {
  const { services, artistId, drawingId } = await createSketchbook();

  renderApp(services, route.replace(':artistId', artistId).replace(':drawingId', drawingId));

  expect(await findTextAfterLayout(expectedText)).toBeOnTheScreen();
});
