import './photoGrid.css';

import { xor } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';

import type { LibraryPhoto } from './sampleLibrary';

export type PickerItem = LibraryPhoto | File;

interface PhotoGridProps {
  photos: LibraryPhoto[];
  allowsMultiple: boolean;
  onFinish: (selection: PickerItem[]) => void;
}

export function PhotoGrid({ photos, allowsMultiple, onFinish }: PhotoGridProps): ReactElement {
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const isAllSelected = selectedIndexes.length === photos.length;

  function togglePhoto(index: number): void {
    if (allowsMultiple) setSelectedIndexes(xor(selectedIndexes, [index]));
    else onFinish([photos[index]]);
  }

  return (
    <>
      <header className="photo-picker-header">
        <button onClick={() => onFinish([])}>Cancel</button>
        <h2>Photos</h2>
        {allowsMultiple && (
          <button
            disabled={selectedIndexes.length === 0}
            onClick={() => onFinish(selectedIndexes.map((index) => photos[index]))}
          >
            Add
          </button>
        )}
      </header>
      <div className="photo-picker-grid">
        {photos.map(({ label, caption, thumbnailUrl }, index) => (
          <button
            key={index}
            role="checkbox"
            aria-label={label}
            aria-checked={selectedIndexes.includes(index)}
            onClick={() => togglePhoto(index)}
          >
            <img src={thumbnailUrl} alt="" />
            {caption && <small>{caption}</small>}
            {selectedIndexes.includes(index) && <b>{selectedIndexes.indexOf(index) + 1}</b>}
          </button>
        ))}
      </div>
      <footer className="photo-picker-footer">
        <label>
          Choose files…
          <input
            type="file"
            multiple={allowsMultiple}
            onChange={({ target }) => onFinish([...target.files!])}
          />
        </label>
        {allowsMultiple && (
          <button onClick={() => setSelectedIndexes(isAllSelected ? [] : [...photos.keys()])}>
            {isAllSelected ? 'Deselect all' : 'Select all'}
          </button>
        )}
      </footer>
    </>
  );
}
