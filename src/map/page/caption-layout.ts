import L from 'leaflet';

interface Placement {
  side: string;
  bounds: L.Bounds;
}

/** In order of preference. main.css positions a caption by its `data-side`. */
const SIDES = ['bottom', 'top', 'right', 'left', 'bottom-right', 'bottom-left', 'top-right', 'top-left'];
/** MapView draws its fit button over this square of the top-right corner. */
const BUTTON_AREA_SIZE_PX = 64;

function measureBounds(element: Element): L.Bounds {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  return L.bounds([left, top], [right, bottom]);
}

function listFreePlacements(caption: HTMLElement, occupiedBounds: L.Bounds[]): Placement[] {
  return SIDES.map((side) => {
    caption.dataset.side = side;
    return { side, bounds: measureBounds(caption) };
  }).filter(({ bounds }) => !occupiedBounds.some((occupied) => occupied.overlaps(bounds)));
}

/** Moves each caption to a side where it covers nothing. One with no such side is hidden until the user zooms in. */
export function arrangeCaptions(container: HTMLElement): void {
  const viewBounds = measureBounds(container);
  const occupiedBounds = Array.from(container.querySelectorAll('.marker-symbol, .cluster'), measureBounds);
  const corner = viewBounds.getTopRight();
  occupiedBounds.push(L.bounds(corner, corner.add([-BUTTON_AREA_SIZE_PX, BUTTON_AREA_SIZE_PX])));

  // The caption with the fewest free sides is positioned first.
  const captions = Array.from(container.querySelectorAll<HTMLElement>('.marker-caption'), (caption) => ({
    caption,
    freeSideCount: listFreePlacements(caption, occupiedBounds).length,
  })).sort((first, second) => first.freeSideCount - second.freeSideCount);

  for (const { caption } of captions) {
    const freePlacements = listFreePlacements(caption, occupiedBounds);
    const placement = freePlacements.find(({ bounds }) => viewBounds.contains(bounds)) ?? freePlacements[0];
    caption.dataset.side = placement?.side ?? 'none';
    if (placement) occupiedBounds.push(placement.bounds);
  }
}
