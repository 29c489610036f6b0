import cors from '@fastify/cors';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { closeAdapters, createAdapters } from '../../apps/api/src/adapters/adapters';
import type { Recognizer } from '../../apps/api/src/adapters/recognizer/recognizer';
import type { AppContext, Clock } from '../../apps/api/src/context';
import { refreshAgendasJob } from '../../apps/api/src/features/garden/agenda/agenda.jobs';
import { ForecastEntity } from '../../apps/api/src/features/knowledge/weather/forecast.entity';
import { createLogger } from '../../apps/api/src/logger';
import { startServer } from '../../apps/api/src/server';
import { parseSettings } from '../../apps/api/src/settings';
import { renderDashboard } from './dashboard-page';
import { registerChatStandIn, type ChatStandIn } from './stand-ins/chat-server';
import { startMailInbox, type MailInbox } from './stand-ins/mail-inbox';
import {
  createMildForecast,
  registerWeatherStandIn,
  standInForecastSchema,
  type ForecastRequest,
  type StandInForecast,
} from './stand-ins/weather-server';

/** Leipzig, where the sample gardeners live. */
const DASHBOARD_FORECAST_REQUEST = { lat: 51.3, lng: 12.4, pastDays: 0 };

export interface DevStackOptions {
  standInPort: number;
  /** Must set `DATABASE_URL` and `PUBLIC_URL`. A service URL set here replaces its stand-in. */
  environment: Record<string, string | undefined>;
  /** Points `CHAT_URL` at the chat stand-in. Without it, the built-in answerer replies alone. */
  hasChatStandIn: boolean;
  clock: Clock;
  recognizer: Recognizer;
  isRecognizerStandIn: () => boolean;
  /** The weather until `setForecast` is called. The default triggers no weather rule. */
  createForecast?: (now: Date, request: ForecastRequest) => StandInForecast;
}

export interface DevStack {
  apiUrl: string;
  standInUrl: string;
  context: AppContext;
  chatStandIn: ChatStandIn;
  inbox: MailInbox;
  /** Sets the forecast everywhere and replans every garden. */
  setForecast: (forecast: StandInForecast) => Promise<void>;
  close: () => Promise<void>;
}

/** Starts the stand-in services, and the real server with its real clients pointed at them. */
export async function startDevStack(options: DevStackOptions): Promise<DevStack> {
  const { clock, createForecast = createMildForecast } = options;
  const inbox = await startMailInbox();
  const standInUrl = `http://127.0.0.1:${options.standInPort}`;
  const overrides = Object.entries(options.environment).filter(([, value]) => value);
  const settings = parseSettings({
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    SECRET_KEY: 'development-only-secret-key-not-for-production',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Plotling <hello@plotling.example>',
    CONTACT_EMAIL: 'hello@plotling.example',
    WEATHER_URL: standInUrl,
    ...(options.hasChatStandIn && { CHAT_URL: standInUrl, CHAT_VISION: 'true' }),
    ...Object.fromEntries(overrides),
  });

  let getForecast = (request: ForecastRequest) => createForecast(clock.now(), request);
  async function setForecast(forecast: StandInForecast): Promise<void> {
    getForecast = () => forecast;
    // A new forecast also replaces the accumulated past days; an outage keeps them.
    const changes = { expiresAt: clock.now(), ...(forecast && { weatherSeries: [] }) };
    await server.context.database.updateAll(ForecastEntity, changes);
    await refreshAgendasJob.run(server.context, {});
  }

  const standIns = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  standIns.setValidatorCompiler(validatorCompiler);
  registerWeatherStandIn(standIns, (request) => getForecast(request));
  const chatStandIn = registerChatStandIn(standIns);
  standIns.get('/', (_request, reply) =>
    reply
      .type('text/html')
      .send(renderDashboard(inbox.messages, getForecast(DASHBOARD_FORECAST_REQUEST))),
  );
  standIns.get('/inbox', () => inbox.messages);
  standIns.put('/forecast', { schema: { body: standInForecastSchema } }, async (request) => {
    await setForecast(request.body);
    return { forecast: request.body };
  });
  await standIns.register(async (crossOriginScope) => {
    await crossOriginScope.register(cors);
    crossOriginScope.get('/status', () => ({ isRecognizerStandIn: options.isRecognizerStandIn() }));
  });
  await standIns.listen({ host: settings.HOST, port: options.standInPort });

  const adapters = createAdapters(settings, options.recognizer);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({ settings, adapters, clock, logger });

  return {
    apiUrl: settings.PUBLIC_URL,
    standInUrl,
    context: server.context,
    chatStandIn,
    inbox,
    setForecast,
    async close() {
      await server.close();
      await closeAdapters(adapters);
      await Promise.all([standIns.close(), inbox.close()]);
    },
  };
}
