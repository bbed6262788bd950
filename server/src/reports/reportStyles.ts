import { markup } from '../exports';

export const REPORT_STYLES = markup`
@page { size: A4; margin: 16mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { max-width: 800px; margin: 0 auto; padding: 16px; background: #fff; color: #212121;
  font: 14px/1.45 Roboto, system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 24px; border-radius: 12px; background: #1565C0; color: #fff; }
h1 { margin: 4px 0; font-size: 24px; line-height: 1.25; }
h2 { margin: 24px 0 8px; font-size: 18px; font-weight: 500; break-after: avoid; }
p, figure, dd { margin: 0; }
.notice { margin: 16px 0; padding: 12px 16px; border-left: 4px solid; border-radius: 4px;
  font-size: 16px; }
.notice strong { text-transform: capitalize; }
.alarm { border-color: #D32F2F; background: #FFEBEE; }
.warning { border-color: #F57C00; background: #FFF3E0; }
.caution { border-color: #FFCA28; background: #FFF8E1; }
.text { white-space: pre-wrap; unicode-bidi: plaintext; }
.muted, dt, th, figcaption, footer { color: #616161; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(195px, 1fr)); gap: 12px 16px;
  margin: 0; padding: 16px; border-radius: 12px; background: #F5F5F5; }
dt, th, figcaption, footer { font-size: 12px; }
dd, th, td strong { font-weight: 500; }
.table { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th { background: #F5F5F5; text-align: left; }
th, td { padding: 6px 12px; border-bottom: 1px solid #E0E0E0; vertical-align: top;
  white-space: nowrap; }
td:first-child { width: 1%; }
tr, figure { break-inside: avoid; }
footer { margin-top: 24px; }
.plot { display: block; width: 100%; border: 1px solid #E0E0E0; border-radius: 12px;
  background: #F4F9FD; }
.plot text { fill: #424242; font-size: 11px; paint-order: stroke; stroke: #F4F9FD; stroke-width: 3; }
.grid { stroke: #D5E2EE; }
.route, .track, .suspect { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.route { stroke: #007C91; stroke-width: 1.5; stroke-dasharray: 7 5; }
.track { stroke: #1565C0; stroke-width: 2.5; }
.suspect { stroke: #7B1FA2; stroke-width: 4; stroke-dasharray: 0.1 7; }
.waypoint { fill: #fff; stroke: #007C91; stroke-width: 1.5; }
.time-mark { fill: #1565C0; stroke: #fff; }
.alert-mark { fill: none; stroke: #D32F2F; stroke-width: 3; }
figcaption { display: flex; flex-wrap: wrap; gap: 4px 16px; margin: 8px 0; }
figcaption svg { margin-right: 4px; vertical-align: middle; }
@media print { body { padding: 0; } .table { overflow: visible; } }
`;
