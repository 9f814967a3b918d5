import './directoryBrowser.css';

import { partition, uniq } from 'es-toolkit/array';
import FileIcon from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import { type ReactElement, useState } from 'react';

interface DirectoryBrowserProps {
  /** The unencoded path of every file below the root directory. */
  filePaths: string[];
  /** Receives the picked directory's path with a trailing slash, or null for Cancel. */
  onClose: (directoryPath: string | null) => void;
}

export function DirectoryBrowser({ filePaths, onClose }: DirectoryBrowserProps): ReactElement {
  const [segments, setSegments] = useState<string[]>([]);
  const directoryPath = segments.map((segment) => `${segment}/`).join('');
  const relativePaths = filePaths
    .filter((path) => path.startsWith(directoryPath))
    .map((path) => path.slice(directoryPath.length));
  const [nestedPaths, fileNames] = partition(relativePaths, (path) => path.includes('/'));
  const directoryNames = uniq(nestedPaths.map((path) => path.split('/')[0]));

  return (
    <>
      <header>
        {segments.length === 0 ? (
          <button onClick={() => onClose(null)}>Cancel</button>
        ) : (
          <button onClick={() => setSegments(segments.slice(0, -1))}>Back</button>
        )}
        <h2>{segments.at(-1) ?? 'On My iPhone'}</h2>
        <button onClick={() => onClose(directoryPath)}>Open</button>
      </header>
      <ul className="directory-entries">
        {directoryNames.map((name) => (
          <li key={name}>
            <button onClick={() => setSegments([...segments, name])}>
              <Folder size={22} /> {name}
            </button>
          </li>
        ))}
        {fileNames.map((name) => (
          <li key={name}>
            <span>
              <FileIcon size={22} /> {name}
            </span>
          </li>
        ))}
      </ul>
    </>
  );
}
