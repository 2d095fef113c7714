import type { MapCommand, MapMarker, MapPath, MapSettings } from './messages';

export interface MapContent {
  settings: MapSettings;
  markers: MapMarker[];
  path: MapPath;
}

interface MarkerDiff {
  changedMarkers: MapMarker[];
  removedIds: string[];
}

function isSameMarker(first: MapMarker, second: MapMarker | undefined): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function diffMarkers(previousMarkers: MapMarker[], markers: MapMarker[]): MarkerDiff {
  const previousById = new Map(previousMarkers.map((marker) => [marker.id, marker]));
  const markerIds = new Set(markers.map(({ id }) => id));
  return {
    changedMarkers: markers.filter((marker) => !isSameMarker(marker, previousById.get(marker.id))),
    removedIds: [...previousById.keys()].filter((id) => !markerIds.has(id)),
  };
}

/** Returns the commands that take a page from `shownContent` to `content`. A new page shows `null`. */
export function listPageCommands(shownContent: MapContent | null, content: MapContent): MapCommand[] {
  const { settings, markers, path } = content;
  const markerDiff = diffMarkers(shownContent?.markers ?? [], markers);
  const commands: MapCommand[] = [];
  if (settings !== shownContent?.settings) commands.push({ type: 'configure', settings });
  if (path !== shownContent?.path) commands.push({ type: 'setRoute', path });
  if (markerDiff.changedMarkers.length + markerDiff.removedIds.length > 0) {
    commands.push({ type: 'updateMarkers', ...markerDiff });
  }
  if (!shownContent) commands.push({ type: 'fitContent' });
  return commands;
}
