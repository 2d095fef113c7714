@import 'leaflet/dist/leaflet.css';

/* The variables are the `OverlayColors` of messages.ts. */

html,
body,
#map {
  height: 100%;
  margin: 0;
  font-family: -apple-system, Roboto, sans-serif;
}

#map {
  background: transparent;
  font-variant-numeric: tabular-nums;
  outline: none;
  user-select: none;
}

#map .leaflet-control-scale-line {
  border-color: var(--secondary);
  border-width: 0 1px 1px;
  background: var(--surface);
  color: var(--title);
  font-size: 10px;
  text-shadow: none;
}

/* Hides the seams between tiles at a fractional zoom. Leaflet does this only for image tiles. */
canvas.leaflet-tile {
  mix-blend-mode: plus-lighter;
}

.route-casing {
  stroke: var(--surface);
}

.route-line {
  stroke: var(--route);
}

.pin {
  width: 26px;
  height: 26px;
  font-size: 12px;
}

/* The start and the end are squares, so that S is not read as stop 5. */
.pin:not(.tone-primary) .marker-symbol {
  border-radius: 7px;
}

.pin-grid {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.captioned-marker {
  box-sizing: border-box;
  height: 100%;
  padding: 4px;
  font-size: 14px;
}

.captioned-marker:active,
.cluster:active {
  opacity: 0.7;
}

.marker-symbol,
.cluster {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  height: 100%;
  border: 2px solid var(--markerText);
  border-radius: 50%;
  background: var(--fill);
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
  color: var(--markerText);
  font-weight: 700;
  line-height: 1;
}

.cluster {
  border-width: 3px;
  font-size: 16px;
}

.tone-primary {
  --fill: var(--primary);
}

.tone-success {
  --fill: var(--success);
}

.tone-warning {
  --fill: var(--warning);
}

.tone-neutral {
  --fill: var(--neutral);
}

.tone-dark {
  --fill: var(--dark);
}

.marker-caption {
  position: absolute;
  top: calc(100% - 1px);
  left: 50%;
  max-width: 160px;
  padding: 3px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 12%);
  font-size: 12px;
  line-height: 15px;
  text-align: center;
  white-space: nowrap;
  transform: translateX(-50%);
}

.marker-caption[data-side='top'] {
  top: 1px;
  transform: translate(-50%, -100%);
}

.marker-caption[data-side='right'] {
  top: 50%;
  left: 100%;
  transform: translateY(-50%);
}

.marker-caption[data-side='left'] {
  top: 50%;
  left: 0;
  transform: translate(-100%, -50%);
}

.marker-caption[data-side='bottom-right'] {
  left: 0;
  transform: none;
}

.marker-caption[data-side='bottom-left'] {
  left: 100%;
  transform: translateX(-100%);
}

.marker-caption[data-side='top-right'] {
  top: 1px;
  left: 0;
  transform: translateY(-100%);
}

.marker-caption[data-side='top-left'] {
  top: 1px;
  left: 100%;
  transform: translate(-100%, -100%);
}

/* Screen readers still read it. */
.marker-caption[data-side='none'] {
  opacity: 0;
  pointer-events: none;
}

.marker-title {
  overflow: hidden;
  color: var(--title);
  font-weight: 700;
  text-overflow: ellipsis;
}

.marker-subtitle {
  color: var(--secondary);
  font-weight: 500;
}
