import type { Settings } from '../settings';
import { createChatCompletionsClient } from './chat/chat-completions-client';
import type { ChatModel } from './chat/chat-model';
import type { Mailer } from './mail/mailer';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createMediaStore } from './media-store/create-media-store';
import type { MediaStore } from './media-store/media-store';
import type { Recognizer } from './recognizer/recognizer';
import { createFfmpegRenderer } from './video/ffmpeg-renderer';
import type { VideoRenderer } from './video/video-renderer';
import { createOpenMeteoClient } from './weather/open-meteo-client';
import type { WeatherClient } from './weather/weather-client';

export interface Adapters {
  /** Null when `CHAT_URL` is unset. */
  chatModel: ChatModel | null;
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Null when `PROCESS_ROLE` is `worker`. */
  recognizer: Recognizer | null;
  videoRenderer: VideoRenderer;
  weather: WeatherClient;
}

export function createAdapters(settings: Settings, recognizer: Recognizer | null): Adapters {
  return {
    chatModel: settings.CHAT_URL
      ? createChatCompletionsClient(settings.CHAT_URL, {
          model: settings.CHAT_MODEL,
          apiKey: settings.CHAT_API_KEY,
        })
      : null,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createMediaStore(settings),
    recognizer,
    videoRenderer: createFfmpegRenderer({ ffmpegPath: settings.FFMPEG_PATH }),
    weather: createOpenMeteoClient(settings.WEATHER_URL, { apiKey: settings.WEATHER_API_KEY }),
  };
}

export async function closeAdapters(adapters: Adapters): Promise<void> {
  adapters.mailer.close();
  await adapters.recognizer?.close();
}
