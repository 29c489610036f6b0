import { createSignInFlow, readEmailCode } from '../../dev/server/sign-in-client';
import { askAssistant } from '../support/assistant-fixtures';
import {
  addComment,
  addPost,
  addReply,
  addReports,
  addTopic,
  suggestSpecies,
} from '../support/community-fixtures';
import { addDiagnosis, addRecoveryCheck, uploadTestPhoto } from '../support/diagnosis-fixtures';
import { addPlant, listOpenWaterings } from '../support/garden-fixtures';
import { addHolidayLink, submitRoundForm } from '../support/holiday-fixtures';
import { addListing, addMessage, openThread } from '../support/listing-fixtures';
import { addReadyReel } from '../support/reel-fixtures';
import type { TestGardener, TestServer } from '../support/test-server';

/** Gives `user` a row in each table that needs no second user. Their texts are `text`. */
export async function addOwnRecords(server: TestServer, user: TestGardener, text: string) {
  const { id: photoId } = await uploadTestPhoto(user);
  await user.post('/identify', { photoId });
  await user.patch(`/gardens/${user.garden.id}`, { coverPhotoId: photoId, showOnMap: true });
  const plant = await addPlant(user, { zone: text, photoId });
  const diagnosis = await addDiagnosis(user, plant.id);
  await addRecoveryCheck(user, diagnosis.id, 3);
  await submitRoundForm(await addHolidayLink(user), 'complete', await listOpenWaterings(user));
  await askAssistant(user, text);
  const reel = await addReadyReel(server, user);
  await user.post(`/reels/${reel.id}/posts`, { text });
  await addUnusedSignInCodes(server, user.email);
  return {
    gardenId: user.garden.id,
    post: await addPost(user, { kind: 'bloom', text, photoIds: [photoId] }),
    topic: await addTopic(user, {
      title: text,
      category: 'identification',
      photoId,
      extraPhotoIds: [diagnosis.photoId],
    }),
    listing: await addListing(user, { title: text, photoId }),
  };
}

/** Makes `visitor` respond to each of another user's records. Their texts are `text`. */
export async function addInteractions(
  visitor: TestGardener,
  { gardenId, post, topic, listing }: Awaited<ReturnType<typeof addOwnRecords>>,
  text: string,
) {
  await visitor.put(`/follows/${gardenId}`);
  await visitor.put(`/ratings/${gardenId}`, { stars: 5 });
  await addComment(visitor, { gardenId }, text);
  await addReports([visitor], { targetType: 'post', targetId: post.id });
  await suggestSpecies(visitor, topic.id);
  const thread = await openThread(visitor, listing.id);
  return {
    thread,
    message: await addMessage(visitor, thread.id, text),
    comment: await addComment(visitor, { postId: post.id }, text),
    reply: await addReply(visitor, topic.id, text),
  };
}

async function addUnusedSignInCodes(server: TestServer, email: string): Promise<void> {
  const flow = createSignInFlow(server);
  await flow.submitEmail(email);
  await flow.submitCode(await readEmailCode(server, email));
  await flow.submitEmail(email);
}
