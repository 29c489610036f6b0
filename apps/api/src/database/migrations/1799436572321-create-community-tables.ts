import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCommunityTables implements MigrationInterface {
  name = 'CreateCommunityTables1799436572321';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "activities" (
        "id" uuid NOT NULL,
        "userId" uuid NOT NULL,
        "kind" text NOT NULL,
        "actorId" uuid,
        "subjectId" uuid NOT NULL,
        "sourceId" uuid,
        "excerpt" text NOT NULL,
        "details" jsonb NOT NULL,
        "isRead" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_7f4004429f731ffb9c88eb486a8" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_6d64140609adc1f8c5e6d2e7b3" ON "activities" ("actorId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_1c4a2aadcc05cc78f426eef0cd" ON "activities" ("subjectId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_da57d562041435639e6d21b6f8" ON "activities" ("sourceId")
      WHERE
        "sourceId" IS NOT NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_de37d9fa1459e84742379adfe1" ON "activities" ("userId")
      WHERE
        NOT "isRead"
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_836841e4f4c0f4bb2316065286" ON "activities" ("userId", "createdAt", "id")
    `);
    await queryRunner.query(`
      CREATE TABLE "blocks" (
        "blockerId" uuid NOT NULL,
        "blockedId" uuid NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_3b56ca6dcf282fc62e1b948271" CHECK ("blockerId" <> "blockedId"),
        CONSTRAINT "PK_4abe7bad89347a663fc8f428d0d" PRIMARY KEY ("blockerId", "blockedId")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_b87401da081a7153ec3bd1e6ab" ON "blocks" ("blockedId")
    `);
    await queryRunner.query(`
      CREATE TABLE "comments" (
        "id" uuid NOT NULL,
        "hidden" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "editedAt" TIMESTAMP(3) WITH TIME ZONE,
        "gardenId" uuid NOT NULL,
        "postId" uuid,
        "authorId" uuid NOT NULL,
        "text" text NOT NULL,
        CONSTRAINT "PK_8bf68bc960f2b69e818bdb90dcb" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_c8b8a39562fd2d370775db7136" ON "comments" ("gardenId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_4548cc4a409b8651ec75f70e28" ON "comments" ("authorId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_31786e449b2b9cd8d3ef2f5643" ON "comments" ("gardenId", "createdAt", "id")
      WHERE
        "postId" IS NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_8cfcb730f3498ba030f826c56a" ON "comments" ("postId", "createdAt", "id")
      WHERE
        "postId" IS NOT NULL
    `);
    await queryRunner.query(`
      CREATE TABLE "follows" (
        "followerId" uuid NOT NULL,
        "gardenId" uuid NOT NULL,
        "isApproved" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_d39d9779979c926da84ed004527" PRIMARY KEY ("followerId", "gardenId")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_8c3b4e08810ed2478c907a790c" ON "follows" ("gardenId", "createdAt", "followerId")
    `);
    await queryRunner.query(`
      CREATE TABLE "forum_topics" (
        "id" uuid NOT NULL,
        "hidden" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "editedAt" TIMESTAMP(3) WITH TIME ZONE,
        "authorId" uuid NOT NULL,
        "category" text NOT NULL,
        "title" text NOT NULL,
        "body" text NOT NULL,
        "photoId" uuid,
        "searchVector" tsvector NOT NULL,
        "replyCount" integer NOT NULL DEFAULT '0',
        "lastActiveAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_c3cfc62a16863804757504742b4" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_c228733246cf2aee0240663b35" ON "forum_topics" ("authorId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_04d238789869b80afd665f6316" ON "forum_topics" ("photoId")
      WHERE
        "photoId" IS NOT NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_1acecf14ca9581292801e533ca" ON "forum_topics" USING gin ("searchVector")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_36d9fc630513e57156418c56e9" ON "forum_topics" ("category", "lastActiveAt", "id")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_a96e62c6857b8559995ed67afe" ON "forum_topics" ("lastActiveAt", "id")
    `);
    await queryRunner.query(`
      CREATE TABLE "forum_replies" (
        "id" uuid NOT NULL,
        "hidden" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "editedAt" TIMESTAMP(3) WITH TIME ZONE,
        "topicId" uuid NOT NULL,
        "authorId" uuid NOT NULL,
        "body" text NOT NULL,
        CONSTRAINT "PK_5ae886513e9828a592aefa1b7b9" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_581a7ce93da15711b6429ed0d9" ON "forum_replies" ("authorId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_abeaa737ec6939ec5df82bc04e" ON "forum_replies" ("topicId", "createdAt", "id")
    `);
    await queryRunner.query(`
      CREATE TABLE "reports" (
        "id" uuid NOT NULL,
        "targetType" text NOT NULL,
        "targetId" uuid NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "reporterId" uuid NOT NULL,
        "authorId" uuid NOT NULL,
        "reason" text NOT NULL,
        "note" text NOT NULL DEFAULT '',
        "state" text NOT NULL DEFAULT 'open',
        "content" jsonb NOT NULL,
        CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_4353be8309ce86650def2f8572" ON "reports" ("reporterId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_80aefe60537fc97e08862f6a48" ON "reports" ("authorId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_cd7faa31851a2153125fd1af73" ON "reports" ("targetId")
    `);
    await queryRunner.query(`
      CREATE UNIQUE INDEX "IDX_a137154dbd96638021c9d58a8e" ON "reports" ("targetId", "targetType", "reporterId")
      WHERE
        state = 'open'
    `);
    await queryRunner.query(`
      CREATE TABLE "moderation_actions" (
        "id" uuid NOT NULL,
        "targetType" text NOT NULL,
        "targetId" uuid NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "action" text NOT NULL,
        "moderatorId" uuid,
        "authorId" uuid NOT NULL,
        "reason" text,
        "excerpt" text NOT NULL,
        CONSTRAINT "PK_d259906fb4d2a5ef718f1f66e35" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_4252e2831aa11828295e1c74f0" ON "moderation_actions" ("moderatorId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_002f07c084b4f2c779b78ea3df" ON "moderation_actions" ("authorId")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_4eb4247642bd9e92ca7fe6d891" ON "moderation_actions" ("createdAt", "id")
    `);
    await queryRunner.query(`
      CREATE TABLE "posts" (
        "id" uuid NOT NULL,
        "hidden" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "editedAt" TIMESTAMP(3) WITH TIME ZONE,
        "gardenId" uuid NOT NULL,
        "kind" text NOT NULL,
        "text" text NOT NULL,
        "commentCount" integer NOT NULL DEFAULT '0',
        CONSTRAINT "PK_2829ac61eff60fcec60d7274b9e" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_85ec56911a6bf3bb68da2141a9" ON "posts" ("gardenId", "createdAt", "id")
      WHERE
        kind = 'bloom'
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_8da0f264fa80ddc256d367f46d" ON "posts" ("gardenId", "createdAt", "id", "hidden")
    `);
    await queryRunner.query(`
      CREATE TABLE "post_photos" (
        "postId" uuid NOT NULL,
        "position" smallint NOT NULL,
        "photoId" uuid NOT NULL,
        CONSTRAINT "PK_bb5aa80a04b1574c2c5384d52e9" PRIMARY KEY ("postId", "position")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_75031f857436e9fd8fff5350d1" ON "post_photos" ("photoId")
    `);
    await queryRunner.query(`
      CREATE TABLE "ratings" (
        "raterId" uuid NOT NULL,
        "gardenId" uuid NOT NULL,
        "stars" smallint NOT NULL,
        "updatedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_e96e60da05ac31f78f56adcb30" CHECK (stars BETWEEN 1 AND 5),
        CONSTRAINT "PK_4afc90bec6424eff92fc5df8303" PRIMARY KEY ("raterId", "gardenId")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_b78209a75a069cbc3715ea6bd3" ON "ratings" ("gardenId")
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "searchVector" tsvector NOT NULL DEFAULT ''
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "description" text NOT NULL DEFAULT ''
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "coverPhotoId" uuid
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "hidden" boolean NOT NULL DEFAULT false
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "followCount" integer NOT NULL DEFAULT '0'
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "approvedFollowCount" integer NOT NULL DEFAULT '0'
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "postCount" integer NOT NULL DEFAULT '0'
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "ratingCount" integer NOT NULL DEFAULT '0'
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "ratingSum" integer NOT NULL DEFAULT '0'
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD "ratingRank" real NOT NULL DEFAULT '3'
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      ADD "hasAcceptedRules" boolean NOT NULL DEFAULT false
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_2b58c254923af3dfdd36dba50d" ON "gardens" USING gin ("searchVector")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_917f016f5755391f3d578f5b60" ON "gardens" ("coverPhotoId")
      WHERE
        "coverPhotoId" IS NOT NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_5354fe4cf5d86b507a0ded37a3" ON "gardens" ("createdAt", "id")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_6ecae8007af3ed48c4c8a574b0" ON "gardens" ("ratingRank", "postCount")
      WHERE
        visibility = 'public'
        AND NOT hidden
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_0c72ed3d27a3123328370e01fb" ON "gardens" ("roundedLat", "roundedLng")
      WHERE
        visibility = 'public'
        AND NOT hidden
    `);
    await queryRunner.query(`
      ALTER TABLE "activities"
      ADD CONSTRAINT "FK_5a2cfe6f705df945b20c1b22c71" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "activities"
      ADD CONSTRAINT "FK_6d64140609adc1f8c5e6d2e7b3f" FOREIGN KEY ("actorId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "blocks"
      ADD CONSTRAINT "FK_ed8a33b2c1ac10922c2354f5cfc" FOREIGN KEY ("blockerId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "blocks"
      ADD CONSTRAINT "FK_b87401da081a7153ec3bd1e6ab6" FOREIGN KEY ("blockedId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "comments"
      ADD CONSTRAINT "FK_c8b8a39562fd2d370775db71362" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "comments"
      ADD CONSTRAINT "FK_e44ddaaa6d058cb4092f83ad61f" FOREIGN KEY ("postId") REFERENCES "posts" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "comments"
      ADD CONSTRAINT "FK_4548cc4a409b8651ec75f70e280" FOREIGN KEY ("authorId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "follows"
      ADD CONSTRAINT "FK_fdb91868b03a2040db408a53331" FOREIGN KEY ("followerId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "follows"
      ADD CONSTRAINT "FK_11f721a29f8864185f9f5071ed8" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topics"
      ADD CONSTRAINT "FK_c228733246cf2aee0240663b354" FOREIGN KEY ("authorId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topics"
      ADD CONSTRAINT "FK_0d256a4d4ffa31c8b839227b6df" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      ADD CONSTRAINT "FK_778edc475e6f1db0dd65d993e3d" FOREIGN KEY ("topicId") REFERENCES "forum_topics" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      ADD CONSTRAINT "FK_581a7ce93da15711b6429ed0d96" FOREIGN KEY ("authorId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD CONSTRAINT "FK_d174743284e038f7fc30c67aab5" FOREIGN KEY ("coverPhotoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
    await queryRunner.query(`
      ALTER TABLE "reports"
      ADD CONSTRAINT "FK_4353be8309ce86650def2f8572d" FOREIGN KEY ("reporterId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "reports"
      ADD CONSTRAINT "FK_80aefe60537fc97e08862f6a489" FOREIGN KEY ("authorId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "moderation_actions"
      ADD CONSTRAINT "FK_4252e2831aa11828295e1c74f0f" FOREIGN KEY ("moderatorId") REFERENCES "users" ("id") ON DELETE SET NULL ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "moderation_actions"
      ADD CONSTRAINT "FK_002f07c084b4f2c779b78ea3df6" FOREIGN KEY ("authorId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "posts"
      ADD CONSTRAINT "FK_af2a5a03ea03cd7969b2e6e1b7b" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "post_photos"
      ADD CONSTRAINT "FK_e2b154cbb393ca99a5ac046bdd5" FOREIGN KEY ("postId") REFERENCES "posts" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "post_photos"
      ADD CONSTRAINT "FK_75031f857436e9fd8fff5350d19" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
    await queryRunner.query(`
      ALTER TABLE "ratings"
      ADD CONSTRAINT "FK_e5d0a61e726410a860f23f39de7" FOREIGN KEY ("raterId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "ratings"
      ADD CONSTRAINT "FK_b78209a75a069cbc3715ea6bd35" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "ratings"
      DROP CONSTRAINT "FK_b78209a75a069cbc3715ea6bd35"
    `);
    await queryRunner.query(`
      ALTER TABLE "ratings"
      DROP CONSTRAINT "FK_e5d0a61e726410a860f23f39de7"
    `);
    await queryRunner.query(`
      ALTER TABLE "post_photos"
      DROP CONSTRAINT "FK_75031f857436e9fd8fff5350d19"
    `);
    await queryRunner.query(`
      ALTER TABLE "post_photos"
      DROP CONSTRAINT "FK_e2b154cbb393ca99a5ac046bdd5"
    `);
    await queryRunner.query(`
      ALTER TABLE "posts"
      DROP CONSTRAINT "FK_af2a5a03ea03cd7969b2e6e1b7b"
    `);
    await queryRunner.query(`
      ALTER TABLE "moderation_actions"
      DROP CONSTRAINT "FK_002f07c084b4f2c779b78ea3df6"
    `);
    await queryRunner.query(`
      ALTER TABLE "moderation_actions"
      DROP CONSTRAINT "FK_4252e2831aa11828295e1c74f0f"
    `);
    await queryRunner.query(`
      ALTER TABLE "reports"
      DROP CONSTRAINT "FK_80aefe60537fc97e08862f6a489"
    `);
    await queryRunner.query(`
      ALTER TABLE "reports"
      DROP CONSTRAINT "FK_4353be8309ce86650def2f8572d"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP CONSTRAINT "FK_d174743284e038f7fc30c67aab5"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      DROP CONSTRAINT "FK_581a7ce93da15711b6429ed0d96"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_replies"
      DROP CONSTRAINT "FK_778edc475e6f1db0dd65d993e3d"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topics"
      DROP CONSTRAINT "FK_0d256a4d4ffa31c8b839227b6df"
    `);
    await queryRunner.query(`
      ALTER TABLE "forum_topics"
      DROP CONSTRAINT "FK_c228733246cf2aee0240663b354"
    `);
    await queryRunner.query(`
      ALTER TABLE "follows"
      DROP CONSTRAINT "FK_11f721a29f8864185f9f5071ed8"
    `);
    await queryRunner.query(`
      ALTER TABLE "follows"
      DROP CONSTRAINT "FK_fdb91868b03a2040db408a53331"
    `);
    await queryRunner.query(`
      ALTER TABLE "comments"
      DROP CONSTRAINT "FK_4548cc4a409b8651ec75f70e280"
    `);
    await queryRunner.query(`
      ALTER TABLE "comments"
      DROP CONSTRAINT "FK_e44ddaaa6d058cb4092f83ad61f"
    `);
    await queryRunner.query(`
      ALTER TABLE "comments"
      DROP CONSTRAINT "FK_c8b8a39562fd2d370775db71362"
    `);
    await queryRunner.query(`
      ALTER TABLE "blocks"
      DROP CONSTRAINT "FK_b87401da081a7153ec3bd1e6ab6"
    `);
    await queryRunner.query(`
      ALTER TABLE "blocks"
      DROP CONSTRAINT "FK_ed8a33b2c1ac10922c2354f5cfc"
    `);
    await queryRunner.query(`
      ALTER TABLE "activities"
      DROP CONSTRAINT "FK_6d64140609adc1f8c5e6d2e7b3f"
    `);
    await queryRunner.query(`
      ALTER TABLE "activities"
      DROP CONSTRAINT "FK_5a2cfe6f705df945b20c1b22c71"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_0c72ed3d27a3123328370e01fb"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_5354fe4cf5d86b507a0ded37a3"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_6ecae8007af3ed48c4c8a574b0"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_917f016f5755391f3d578f5b60"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_2b58c254923af3dfdd36dba50d"
    `);
    await queryRunner.query(`
      ALTER TABLE "users"
      DROP COLUMN "hasAcceptedRules"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "ratingRank"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "ratingSum"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "ratingCount"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "postCount"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "approvedFollowCount"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "followCount"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "hidden"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "coverPhotoId"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "description"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP COLUMN "searchVector"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_b78209a75a069cbc3715ea6bd3"
    `);
    await queryRunner.query(`
      DROP TABLE "ratings"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_75031f857436e9fd8fff5350d1"
    `);
    await queryRunner.query(`
      DROP TABLE "post_photos"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_8da0f264fa80ddc256d367f46d"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_85ec56911a6bf3bb68da2141a9"
    `);
    await queryRunner.query(`
      DROP TABLE "posts"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_4eb4247642bd9e92ca7fe6d891"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_002f07c084b4f2c779b78ea3df"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_4252e2831aa11828295e1c74f0"
    `);
    await queryRunner.query(`
      DROP TABLE "moderation_actions"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_a137154dbd96638021c9d58a8e"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_cd7faa31851a2153125fd1af73"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_80aefe60537fc97e08862f6a48"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_4353be8309ce86650def2f8572"
    `);
    await queryRunner.query(`
      DROP TABLE "reports"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_abeaa737ec6939ec5df82bc04e"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_581a7ce93da15711b6429ed0d9"
    `);
    await queryRunner.query(`
      DROP TABLE "forum_replies"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_a96e62c6857b8559995ed67afe"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_36d9fc630513e57156418c56e9"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_1acecf14ca9581292801e533ca"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_04d238789869b80afd665f6316"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_c228733246cf2aee0240663b35"
    `);
    await queryRunner.query(`
      DROP TABLE "forum_topics"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_8c3b4e08810ed2478c907a790c"
    `);
    await queryRunner.query(`
      DROP TABLE "follows"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_8cfcb730f3498ba030f826c56a"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_31786e449b2b9cd8d3ef2f5643"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_4548cc4a409b8651ec75f70e28"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_c8b8a39562fd2d370775db7136"
    `);
    await queryRunner.query(`
      DROP TABLE "comments"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_b87401da081a7153ec3bd1e6ab"
    `);
    await queryRunner.query(`
      DROP TABLE "blocks"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_836841e4f4c0f4bb2316065286"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_de37d9fa1459e84742379adfe1"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_da57d562041435639e6d21b6f8"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_1c4a2aadcc05cc78f426eef0cd"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_6d64140609adc1f8c5e6d2e7b3"
    `);
    await queryRunner.query(`
      DROP TABLE "activities"
    `);
  }
}
