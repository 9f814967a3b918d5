export const voiceNoteQueryKeys = {
  record: (id: string | null) => ['voiceNotes', 'record', id] as const,
};
