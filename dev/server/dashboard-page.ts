import { html } from '../../apps/api/src/lib/html';
import type { InboxMessage } from './stand-ins/mail-inbox';
import type { StandInForecast } from './stand-ins/weather-server';

export function renderDashboard(messages: InboxMessage[], forecast: StandInForecast): string {
  const messageRows = messages.slice(0, 15).map(
    (message) =>
      html`<tr>
        <td>${message.to}</td>
        <td><b>${message.subject}</b></td>
      </tr>`,
  );
  const forecastRows = (forecast ?? []).map(
    (day) =>
      html`<tr>
        <td>${day.date}</td>
        <td>${day.precipMm ?? '?'} mm</td>
        <td>${day.minC ?? '?'} to ${day.maxC ?? '?'} °C</td>
      </tr>`,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <meta http-equiv="refresh" content="5" />
        <title>Plotling stand-ins</title>
        <style>
          body {
            max-width: 40rem;
            margin: 2rem auto;
            padding: 0 1rem;
            background: #fafff0;
            font-family: system-ui;
          }
          td {
            padding: 0.2rem 1.5rem 0.2rem 0;
          }
        </style>
      </head>
      <body>
        <h1>Plotling stand-ins</h1>
        <h2>Inbox</h2>
        ${
          messages.length > 0
            ? html`<table>
                ${messageRows}
              </table>`
            : html`<p>No e-mail yet. Sign in with any address and its code appears here.</p>`
        }
        <h2>Forecast for Leipzig</h2>
        <p>
          Set it for every place with <code>PUT /forecast</code> and
          <code>[{date, precipMm, maxC, minC}]</code>, or <code>null</code> for an outage.
        </p>
        ${
          forecast
            ? html`<table>
                ${forecastRows}
              </table>`
            : html`<p>Outage.</p>`
        }
      </body>
    </html>`.markup;
}
