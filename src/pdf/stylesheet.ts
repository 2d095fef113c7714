import { html } from './html';

// Black and greys only, so that a form reads the same after a monochrome print or a fax.
export const STYLESHEET = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    color: #111;
    font:
      7.5pt/1.2 'Helvetica Neue',
      Roboto,
      'Hiragino Sans',
      'Noto Sans CJK JP',
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
  }
  svg {
    display: block;
    width: 100%;
  }

  .sheet {
    padding: 0 1pt;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .sheet > header {
    display: flex;
    align-items: flex-end;
    gap: 12pt;
    margin-bottom: 6pt;
  }
  .sheet > footer {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
    margin-top: 5pt;
    color: #555;
    font-size: 6.5pt;
    break-before: avoid;
    break-inside: avoid;
  }
  h1 {
    font-size: 18pt;
    line-height: 1.25;
  }
  h1:lang(ja) {
    letter-spacing: 0.3em;
  }
  h2 {
    margin-bottom: 2pt;
    padding-left: 4pt;
    border-left: 2.5pt solid #111;
    font-size: 8.5pt;
    line-height: 1.2;
  }
  .company {
    font-size: 9pt;
  }
  .period {
    font-size: 10.5pt;
    font-weight: 700;
  }

  table {
    width: 100%;
    outline: 0.75pt solid #111;
    outline-offset: -0.75pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 0.75pt 3pt;
    border: 0.75pt solid #aaa;
  }
  th {
    background: #ededed;
    font-size: 6.8pt;
    font-weight: 500;
  }
  tbody th {
    text-align: left;
  }
  tr,
  .block {
    break-inside: avoid;
  }
  .block {
    padding-top: 5pt;
  }
  .fields td {
    height: 14.5pt;
    font-size: 9.5pt;
    font-weight: 700;
    text-align: center;
  }
  .fields + .fields {
    margin-top: -0.75pt;
  }
  .approvals {
    flex: none;
    width: auto;
  }
  .approvals th,
  .approvals td {
    width: 56pt;
    max-width: 56pt;
    padding: 1.5pt;
    font-size: 6.3pt;
    text-align: center;
  }
  .approvals td {
    height: 34pt;
  }
  .checklist td {
    padding: 0.4pt 2pt;
    font-size: 6.5pt;
  }
  .grid td,
  .grid thead th {
    padding: 1.8pt 0;
    text-align: center;
  }

  .register td {
    padding: 1.5pt 2pt;
    font-size: 7pt;
  }
  .register th {
    padding: 1.5pt 1pt;
  }
  .register col:nth-child(6n + 3) {
    border-left: 1.5pt solid #111;
  }
  .inspectors {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12pt;
    margin-top: 3pt;
  }

  .columns {
    display: flex;
    gap: 6pt;
  }
  .columns > *,
  .fill {
    flex: 1;
    min-width: 0;
  }
  .columns > .wide {
    flex: 2;
  }
  .columns > section {
    display: flex;
    flex-direction: column;
  }
  .columns table {
    flex: 1;
  }
  .frame {
    border: 0.75pt solid #111;
  }
  .route .frame {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
  }
  .photo {
    display: block;
    max-width: 100%;
    max-height: 84pt;
    margin: 1pt auto;
  }
  .spacious th,
  .spacious td {
    padding: 4pt 5pt;
    font-size: 9pt;
  }
  .spacious .alert {
    font-size: inherit;
  }

  .chart {
    font-size: 6.8px;
  }
  .chart .hour {
    font-size: 6px;
  }
  .minor-line {
    stroke: #999;
    stroke-width: 0.35;
  }
  .major-line {
    fill: none;
    stroke: #111;
    stroke-width: 0.8;
  }
  .track {
    fill: none;
    stroke: #444;
    stroke-width: 1.3;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .marker circle {
    fill: #fff;
    stroke: #111;
    stroke-width: 0.9;
  }
  .marker text {
    font-weight: 700;
    text-anchor: middle;
  }

  .center {
    text-align: center;
  }
  .right {
    text-align: right;
  }
  .nowrap {
    white-space: nowrap;
  }
  .muted {
    color: #555;
  }
  .shaded {
    background: #ededed;
    fill: #ededed;
  }
  .multiline {
    white-space: pre-line;
  }
  .legend {
    margin-top: 2pt;
    color: #444;
    font-size: 6.5pt;
  }
  .badge,
  .alert {
    display: inline-block;
    padding: 0 2.5pt;
    border: 0.6pt solid #111;
    border-radius: 1.5pt;
    font-size: 6.8pt;
    font-weight: 700;
  }
  .alert {
    background: #111;
    color: #fff;
  }
  .period .badge {
    margin-left: 4pt;
    padding: 1pt 4pt;
    vertical-align: 1pt;
  }
  .remark {
    margin-top: 4pt;
    padding: 2.5pt 4pt;
    border: 0.75pt solid #111;
  }
</style>`;
