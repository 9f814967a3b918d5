import './widgetPreview.css';

import { ActionControl, ControlGroup, type ControlsProps } from '@dev/control-panel/controls';
import { addDays } from 'date-fns/addDays';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { findScheduledEntry, getDayNumber, redirectWidgetLink } from '@/features/widget';
import { joinUri } from '@/lib/files/fileUris';
import type { WidgetEntry } from '@/lib/services/widgetStorage';
import { lightColors } from '@/shared/theme/tokens';
import { formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import { widgetStore } from './browserWidgetStorage';

const WIDGET_FAMILIES = ['small', 'medium', 'large'];

export function WidgetStorageControls({ services, closePanel }: ControlsProps): ReactElement {
  const { schedule } = useStore(widgetStore);
  const [time, setTime] = useState(() => new Date(services.getCurrentTime()));
  const date = toCalendarDate(time);
  const entry = findScheduledEntry(schedule, getDayNumber(date));

  function openLink(): void {
    closePanel();
    if (entry) redirectWidgetLink({ path: entry.url, initial: false });
  }

  return (
    <ControlGroup title={`Widget on ${formatCalendarDate(date)}`}>
      <ActionControl label="Advance the widget by a day" onRun={() => setTime(addDays(time, 1))} />
      <div className="widget-previews">
        {WIDGET_FAMILIES.map((family) => (
          <button
            key={family}
            className={`widget-preview ${family}`}
            aria-label={`Open the ${family} widget`}
            onClick={openLink}
          >
            {entry ? (
              <EntryContent
                entry={entry}
                imageUri={joinUri(services.widgetStorage.getImageDirectoryUri(), entry.imageName)}
              />
            ) : (
              <EmptyContent />
            )}
          </button>
        ))}
        <p>The schedule is saved five seconds after a change, or when the app is left.</p>
      </div>
    </ControlGroup>
  );
}

interface EntryContentProps {
  entry: WidgetEntry;
  imageUri: string;
}

function EntryContent({ entry, imageUri }: EntryContentProps): ReactElement {
  const title = entry.title ?? 'Today’s drawing';

  return (
    <>
      <EntryImage key={imageUri} uri={imageUri} title={title} />
      <span className={entry.title ? 'text' : 'text untitled'}>
        <strong>{title}</strong>
        <small>{entry.byline}</small>
        <small className="date">{entry.drawnDate}</small>
      </span>
    </>
  );
}

/** Like the Swift view, shows the sun if the image is missing, as it is after a full disk. */
function EntryImage({ uri, title }: { uri: string; title: string }): ReactElement {
  const [isMissing, setIsMissing] = useState(false);

  return (
    <span className="image">
      {isMissing ? (
        <SunIcon />
      ) : (
        <>
          <img className="backdrop" src={uri} alt="" />
          <img src={uri} alt={title} onError={() => setIsMissing(true)} />
        </>
      )}
    </span>
  );
}

function EmptyContent(): ReactElement {
  return (
    <span className="empty">
      <SunIcon />
      Add a drawing
    </span>
  );
}

function SunIcon(): ReactElement {
  return <Sun size={40} color={lightColors.highlight} fill={lightColors.highlight} />;
}
