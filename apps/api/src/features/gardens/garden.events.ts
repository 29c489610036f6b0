import type { AppContext } from '../../context';
import { publishEvent } from '../../events/publish-event';

/** Also reaches viewers of the locked page, who may just have gained or lost access. */
export function publishGardenChange(context: AppContext, { id }: { id: string }): Promise<void> {
  return publishEvent(
    context,
    { type: 'gardenChanged', gardenId: id },
    { channels: [`garden:${id}`], record: { type: 'gardenName', id } },
  );
}
