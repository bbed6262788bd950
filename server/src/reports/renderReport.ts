import {
  ALERT_TYPE_LABELS,
  formatAlertEventTitle,
  formatCoordinates,
  formatDirection,
  formatHeight,
  formatSpeed,
  UNKNOWN_VALUE,
} from '@headland/contract';
import { markup, type MarkupValue } from '../exports';
import type { Incident } from './incident';
import { renderPlot } from './renderPlot';
import { REPORT_STYLES } from './reportStyles';

const formatTime = (timestamp: string): string => timestamp.slice(0, 19).replace('T', ' ');

const formatZonedTime = (timestamp: string | null | undefined): string =>
  timestamp ? `${formatTime(timestamp)} UTC` : UNKNOWN_VALUE;

const renderEntry = (title: string, text: string | null) =>
  markup`<p class="text"><strong>${title}</strong></p><p class="text">${text}</p>`;

const renderRow = (cells: MarkupValue[]) =>
  markup`<tr>${cells.map(cell => markup`<td>${cell}</td>`)}</tr>`;

const renderTable = (headings: string[], rows: MarkupValue[][]) =>
  rows.length === 0
    ? markup`<p class="muted">None in this period.</p>`
    : markup`<div class="table"><table>
        <thead><tr>${headings.map(heading => markup`<th scope="col">${heading}</th>`)}</tr></thead>
        <tbody>${rows.map(renderRow)}</tbody>
      </table></div>`;

const renderFacts = ({ alert, voyage, route }: Incident) => {
  const { lat, lon } = alert;
  const facts = {
    Raised: formatZonedTime(alert.raisedAt),
    'Received ashore': formatZonedTime(alert.receivedAt),
    Position:
      lat === null || lon === null ? 'Position unavailable' : formatCoordinates({ lat, lon }),
    Acknowledged: formatZonedTime(alert.ackAt),
    'Acknowledged by': alert.ackByName,
    Cleared: formatZonedTime(alert.clearedAt),
    Destination: voyage?.destination,
    ETA: formatZonedTime(voyage?.eta),
    'Route in force': route?.name,
  };
  return Object.entries(facts).map(
    ([label, value]) => markup`<div><dt>${label}</dt><dd>${value || UNKNOWN_VALUE}</dd></div>`,
  );
};

const renderTimeline = ({ timeline }: Incident) =>
  renderTable(
    ['Time (UTC)', 'Event'],
    timeline.map(event => [
      formatTime(event.at),
      renderEntry(formatAlertEventTitle(event), event.text),
    ]),
  );

const renderChat = ({ messages, vessel }: Incident) =>
  renderTable(
    ['Time (UTC)', 'Message'],
    messages.map(({ sentAt, senderName, senderKind, state, body }) => {
      const origin = state === 'sent' ? `${senderKind}, not aboard yet` : senderKind;
      return [formatTime(sentAt), renderEntry(`${senderName ?? vessel.name} (${origin})`, body)];
    }),
  );

const renderWeather = ({ weather, speedUnit }: Incident) =>
  renderTable(
    ['Time (UTC)', 'Wind', 'From', 'Waves', 'Swell', 'Current', 'Setting'],
    weather.map(sample => [
      formatTime(sample.at),
      formatSpeed(sample.windKn, speedUnit),
      formatDirection(sample.windDirDeg),
      formatHeight(sample.waveM),
      formatHeight(sample.swellM),
      formatSpeed(sample.currentKn, speedUnit),
      formatDirection(sample.currentDirDeg),
    ]),
  );

/** Renders one HTML file that loads nothing else, so that it can be filed and printed anywhere. */
export const renderReport = (incident: Incident): string => {
  const { alert, vessel, range, reader, generatedAt } = incident;
  const title = `${ALERT_TYPE_LABELS[alert.type]}: ${vessel.name}`;
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Incident report · ${title}</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
  <header>
    <p>Headland incident report · ${reader.orgName}</p>
    <h1>${title}</h1>
    <p>IMO ${vessel.imo} · MMSI ${vessel.mmsi}</p>
  </header>
  <main>
    <div class="notice ${alert.severity}">${renderEntry(`${alert.severity} · ${alert.status}`, alert.text)}</div>
    <dl>${renderFacts(incident)}</dl>
    <h2>Track</h2>
    ${renderPlot(incident)}
    <p class="muted">From ${formatZonedTime(range.from)} to ${formatZonedTime(range.until)}.</p>
    <h2>Timeline</h2>
    ${renderTimeline(incident)}
    <h2>Chat</h2>
    ${renderChat(incident)}
    <h2>Weather</h2>
    ${renderWeather(incident)}
  </main>
  <footer>Prepared for ${reader.displayName} on ${formatZonedTime(generatedAt)}. Alert ${alert.id}.</footer>
</body>
</html>
`.source;
};
