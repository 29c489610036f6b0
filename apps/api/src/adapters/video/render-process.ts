// Entry point of the child process that renders one video.
import { rm } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import { changeMusic } from './change-music';
import { serializeError, type RenderMessage, type RenderRequest } from './render-protocol';
import { renderStoryboard } from './render-storyboard';

/** Resolves on a closed channel too: `disconnect` handles a parent that has exited. */
function sendMessage(message: RenderMessage): Promise<unknown> {
  return new Promise((resolve) => process.send?.(message, resolve));
}

// ffmpeg inherits the priority, so API requests go first on a shared host.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
// No operation repeats, so the cache would only hold memory.
sharp.cache(false);

const controller = new AbortController();
for (const eventName of ['SIGTERM', 'SIGINT', 'disconnect']) {
  process.on(eventName, () => controller.abort());
}
const { signal } = controller;

async function handleRequest(request: RenderRequest): Promise<void> {
  try {
    const { source } = request;
    const onProgress = (percent: number) => void sendMessage({ type: 'progress', percent });
    const durationSeconds =
      'photos' in source
        ? await renderStoryboard(source, request, { signal, onProgress })
        : await changeMusic(source, request, signal);
    await sendMessage({ type: 'success', durationSeconds });
  } catch (error) {
    // A parent that was killed cannot delete the directory.
    await rm(request.outputDirectory, { recursive: true, force: true });
    await sendMessage(serializeError(error));
  }
  process.exit();
}

process.once('message', (request: RenderRequest) => void handleRequest(request));
