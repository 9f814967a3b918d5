export const editorQueryKeys = {
  reviewQueue: (drawingId: string) => ['editor', 'reviewQueue', drawingId] as const,
};
