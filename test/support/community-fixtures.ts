import type {
  Comment,
  CommentParent,
  CreatePostInput,
  CreateTopicInput,
  ForumReply,
  ForumTopic,
  Page,
  Post,
  ReportTarget,
} from '@plotling/contract';
import { UserEntity } from '../../apps/api/src/features/account/users/user.entity';
import type { ApiClient } from '../../dev/server/api-client';
import type { TestGardener, TestServer } from './test-server';

/** Markup, quotes, an emoji sequence and right-to-left text. */
export const MIXED_TEXT = `<b>Tom's</b> "100%" & {{x}} \\ 👩‍🌾 وردة جميلة`;

/** A gardener with a public garden who has accepted the community rules. */
export async function createMember(
  server: TestServer,
  overrides: Parameters<TestServer['createGardener']>[0] = {},
): Promise<TestGardener> {
  const member = await server.createGardener({ visibility: 'public', ...overrides });
  await member.put('/me/community-rules');
  return member;
}

export function createMembers(server: TestServer, memberCount: number): Promise<TestGardener[]> {
  return Promise.all(Array.from({ length: memberCount }, () => createMember(server)));
}

export async function createModerator(server: TestServer): Promise<TestGardener> {
  const moderator = await createMember(server);
  await server.context.database.update(UserEntity, { id: moderator.userId }, { role: 'moderator' });
  return moderator;
}

export async function addApprovedFollower(
  owner: TestGardener,
  follower: TestGardener,
): Promise<void> {
  await follower.put(`/follows/${owner.garden.id}`);
  await owner.put(`/followers/${follower.userId}`);
}

export function addPost(client: ApiClient, overrides: Partial<CreatePostInput> = {}) {
  return client.post<Post>('/posts', { kind: 'story', text: 'First shoots', ...overrides });
}

export function addComment(client: ApiClient, parent: CommentParent, text = 'Lovely') {
  return client.post<Comment>('/comments', { ...parent, text });
}

export function addTopic(client: ApiClient, overrides: Partial<CreateTopicInput> = {}) {
  const input = { title: 'Slugs', body: 'What helps?', category: 'general', ...overrides };
  return client.post<ForumTopic>('/forum', input);
}

export function addIdentificationTopic(client: ApiClient, [photoId, ...extraPhotoIds]: string[]) {
  return addTopic(client, { category: 'identification', photoId, extraPhotoIds });
}

export function suggestSpecies(client: ApiClient, topicId: string, speciesName = 'Hosta') {
  return client.put<ForumReply>(`/forum/${topicId}/own-suggestion`, { speciesName });
}

export function addReply(client: ApiClient, topicId: string, body = 'Copper tape') {
  return client.post<ForumReply>(`/forum/${topicId}/replies`, { body });
}

export async function addReports(reporters: ApiClient[], target: ReportTarget): Promise<void> {
  await Promise.all(
    reporters.map((client) => client.post('/reports', { ...target, reason: 'spam' })),
  );
}

/** The items of every page of a list. */
export async function listItems<Item>(client: ApiClient, path: string): Promise<Item[]> {
  const separator = path.includes('?') ? '&' : '?';
  let page = await client.get<Page<Item>>(path);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await client.get(`${path}${separator}cursor=${encodeURIComponent(page.nextCursor)}`);
    items.push(...page.items);
  }
  return items;
}
