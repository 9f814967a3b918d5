export type TextField = 'title' | 'note';
