@import 'leaflet/dist/leaflet.css';

/* The variables are the `OverlayColors` of messages.ts. */

html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: transparent;
  font-family: system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  outline: none;
  user-select: none;
}

#map .leaflet-control-scale-line {
  border-color: var(--secondary);
  border-width: 0 1px 1px;
  background: none;
  color: var(--title);
  font-size: 10px;
  text-shadow: none;
}

.route-casing {
  stroke: var(--surface);
}

.route-line {
  stroke: var(--route);
}

.marker {
  box-sizing: border-box;
  height: 100%;
  font-size: 12px;
}

.marker[role='button'] {
  padding: 4px;
  font-size: 14px;
}

.marker[role='button']:active,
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

.cluster,
.marker-primary {
  --fill: var(--primary);
}

.marker-success {
  --fill: var(--success);
}

.marker-warning {
  --fill: var(--warning);
}

.marker-neutral {
  --fill: var(--neutral);
}

.marker-dark {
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
