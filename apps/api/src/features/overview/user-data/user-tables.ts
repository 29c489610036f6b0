import type { AppContext } from '../../../context';
import { toPhotoLinks } from '../../account/media/media-links';
import { getPhotoKey, listPhotoKeys } from '../../account/media/photo-files';
import { getVideoKeys, listVideoKeys, toVideo } from '../../account/media/video.service';

/** The files that a row has in the media store. */
export interface RowFiles {
  listKeys(rowId: string): string[];
  /** The file that is exported; the others are previews of it. */
  getOriginalKey(rowId: string): string;
  getOriginalUrl(context: AppContext, rowId: string): string;
}

export interface UserTable {
  name: string;
  /** Selects the user's own rows. `$1` is their id. */
  condition: string;
  /** Credentials, search indexes and other users' data, which are not exported. */
  omittedColumns?: string[];
  files?: RowFiles;
}

const GARDEN_IDS = 'SELECT id FROM gardens WHERE "ownerId" = $1';
const IS_IN_GARDEN = `"gardenId" IN (${GARDEN_IDS})`;
const IS_OF_PLANT = `"plantId" IN (SELECT id FROM plants WHERE ${IS_IN_GARDEN})`;

const PHOTO_FILES: RowFiles = {
  listKeys: listPhotoKeys,
  getOriginalKey: (id) => getPhotoKey(id, 'full'),
  getOriginalUrl: (context, id) => toPhotoLinks(context, id).url,
};

const VIDEO_FILES: RowFiles = {
  listKeys: listVideoKeys,
  getOriginalKey: (id) => getVideoKeys(id).video,
  getOriginalUrl: (context, id) => toVideo(context, id).url,
};

/** Every table that holds a user's records. A test compares this list with the database catalog. */
export const USER_TABLES: UserTable[] = [
  { name: 'activities', condition: '"userId" = $1', omittedColumns: ['actorId', 'excerpt'] },
  { name: 'agenda_plans', condition: IS_IN_GARDEN },
  {
    name: 'authorization_codes',
    condition: '"userId" = $1',
    omittedColumns: ['codeHash', 'codeChallenge'],
  },
  { name: 'badges', condition: '"userId" = $1' },
  { name: 'blocks', condition: '"blockerId" = $1' },
  { name: 'chat_messages', condition: '"userId" = $1' },
  { name: 'comments', condition: '"authorId" = $1' },
  { name: 'diagnoses', condition: IS_OF_PLANT },
  {
    name: 'email_codes',
    condition: 'email = (SELECT email FROM users WHERE id = $1)',
    omittedColumns: ['id', 'codeSignature'],
  },
  { name: 'follows', condition: '"followerId" = $1' },
  { name: 'forum_replies', condition: '"authorId" = $1' },
  {
    name: 'forum_topic_photos',
    condition: '"topicId" IN (SELECT id FROM forum_topics WHERE "authorId" = $1)',
  },
  { name: 'forum_topics', condition: '"authorId" = $1', omittedColumns: ['searchVector'] },
  { name: 'gardens', condition: '"ownerId" = $1', omittedColumns: ['searchVector'] },
  {
    name: 'holiday_completions',
    condition: `"linkId" IN (SELECT id FROM holiday_links WHERE ${IS_IN_GARDEN})`,
  },
  { name: 'holiday_links', condition: IS_IN_GARDEN, omittedColumns: ['tokenHash'] },
  {
    name: 'identifications',
    condition: '"photoId" IN (SELECT id FROM photos WHERE "ownerId" = $1)',
  },
  { name: 'listings', condition: '"ownerId" = $1' },
  { name: 'map_pins', condition: '"ownerId" = $1' },
  { name: 'moderation_actions', condition: '"authorId" = $1', omittedColumns: ['moderatorId'] },
  { name: 'photos', condition: '"ownerId" = $1', files: PHOTO_FILES },
  { name: 'plant_photos', condition: IS_OF_PLANT },
  { name: 'plant_revisions', condition: IS_IN_GARDEN },
  { name: 'plants', condition: IS_IN_GARDEN },
  { name: 'post_photos', condition: `"postId" IN (SELECT id FROM posts WHERE ${IS_IN_GARDEN})` },
  { name: 'posts', condition: IS_IN_GARDEN },
  { name: 'ratings', condition: '"raterId" = $1' },
  {
    name: 'recovery_checks',
    condition: `"diagnosisId" IN (SELECT id FROM diagnoses WHERE ${IS_OF_PLANT})`,
  },
  { name: 'reel_uploads', condition: '"reelId" IN (SELECT id FROM reels WHERE "ownerId" = $1)' },
  { name: 'reels', condition: '"ownerId" = $1' },
  { name: 'reports', condition: '"reporterId" = $1', omittedColumns: ['content'] },
  { name: 'score_awards', condition: '"userId" = $1' },
  { name: 'score_days', condition: '"userId" = $1' },
  { name: 'score_totals', condition: '"userId" = $1' },
  { name: 'sessions', condition: '"userId" = $1', omittedColumns: ['tokenHash'] },
  { name: 'storage_usage', condition: '"userId" = $1' },
  { name: 'tasks', condition: IS_IN_GARDEN },
  { name: 'thread_messages', condition: '"authorId" = $1' },
  {
    name: 'threads',
    condition: `id IN (
      SELECT id FROM threads WHERE "guestId" = $1
      UNION SELECT "threadId" FROM thread_messages WHERE "authorId" = $1)`,
  },
  { name: 'users', condition: 'id = $1' },
  { name: 'videos', condition: '"ownerId" = $1', files: VIDEO_FILES },
  { name: 'weekly_scores', condition: '"userId" = $1' },
];
