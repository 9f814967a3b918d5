import './shareSheet.css';

import { readContent } from '@dev/stand-ins/files/fileDatabase';
import { presentDialog } from '@dev/stand-ins/system/presentDialog';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import type { ShareSheet } from '@/lib/services/shareSheet';
import { formatCount } from '@/shared/strings/common';

interface SharedFile {
  name: string;
  content: Blob;
  objectUrl: string;
}

export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareFiles(uris) {
      if (uris.length === 0) throw new Error('uris must not be empty');
      const sharedFiles = await Promise.all(uris.map(openFile));
      await presentDialog<void>('sheet', 'Share sheet', (close) => (
        <>
          <header>
            <h2>{formatCount(sharedFiles.length, 'file')}</h2>
            <button onClick={() => close()}>Done</button>
          </header>
          <ul className="shared-files">
            {sharedFiles.map((file) => (
              <SharedFileRow key={file.objectUrl} {...file} />
            ))}
          </ul>
        </>
      ));
      sharedFiles.forEach(({ objectUrl }) => URL.revokeObjectURL(objectUrl));
    },
  };
}

async function openFile(uri: string): Promise<SharedFile> {
  const content = await readContent(uri);
  if (!content) throw new Error(`file does not exist: ${uri}`);
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  return { name, content, objectUrl: URL.createObjectURL(content) };
}

function SharedFileRow({ name, content, objectUrl }: SharedFile): ReactElement {
  return (
    <li>
      {content.type.startsWith('image/') ? (
        <img src={objectUrl} alt="" loading="lazy" />
      ) : (
        <FileText size={44} strokeWidth={1} />
      )}
      <a href={objectUrl} target="_blank" rel="noreferrer">
        {name}
      </a>
      <small>{Math.ceil(content.size / 1000).toLocaleString()} KB</small>
      <a href={objectUrl} download={name} aria-label={`Download ${name}`}>
        <Download size={22} />
      </a>
    </li>
  );
}
