import { formatCount } from './common';

function formatSubject(count: number): string {
  return count === 1 ? 'this drawing' : formatCount(count, 'drawing');
}

function formatResult(count: number): string {
  return count === 1 ? 'Drawing' : formatCount(count, 'drawing');
}

export const deletionStrings = {
  formatDeleteTitle: (count: number) => `Delete ${formatSubject(count)}?`,
  formatDeleteMessage: (count: number) =>
    `You can bring ${count === 1 ? 'it' : 'them'} back from Recently deleted for 30 days.`,
  formatDeleted: (count: number) => `${formatResult(count)} deleted`,
};
