import { synthesizeWav } from '@dev/stand-ins/audio/synthesizeWav';
import { createTestServices } from '@dev/testing/createTestServices';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '@/lib/services/context';

import { usePlayback } from './usePlayback';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const VOICE_NOTE = { path: 'voice-notes/note.m4a', durationMs: 20_000 };

beforeAll(() => {
  AppState.currentState = 'active';
});

test('playback requested before the voice note has loaded starts when it loads', async () => {
  const services = createTestServices();
  const uri = services.files.getDocumentUri(VOICE_NOTE.path);
  await services.files.writeBytes(uri, synthesizeWav(VOICE_NOTE.durationMs));
  const startPlayback = jest.spyOn(services.audio, 'startPlayback');
  const { result, rerender } = renderHook((voiceNote) => usePlayback(voiceNote), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  act(() => result.current.togglePlayback());
  rerender(VOICE_NOTE);

  await waitFor(() => expect(startPlayback).toHaveBeenCalledWith(uri, 0), { timeout: 30_000 });
});
