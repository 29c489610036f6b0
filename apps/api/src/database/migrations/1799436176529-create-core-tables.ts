import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCoreTables implements MigrationInterface {
  name = 'CreateCoreTables1799436176529';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "agenda_plans" (
        "gardenId" uuid NOT NULL,
        "fingerprint" text NOT NULL,
        CONSTRAINT "PK_9c9dba9c53755ac151317cf5d0d" PRIMARY KEY ("gardenId")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "tasks" (
        "id" uuid NOT NULL,
        "gardenId" uuid NOT NULL,
        "plantId" uuid,
        "planKey" text,
        "type" text NOT NULL,
        "origin" text NOT NULL,
        "title" text,
        "dueOn" date NOT NULL,
        "state" text NOT NULL DEFAULT 'pending',
        "closedOn" date,
        "snoozedUntil" date,
        "skipReason" text,
        "weatherTag" text,
        "forecastValue" double precision,
        "windowEndsOn" date,
        "frostPlantIds" uuid array,
        "remindAt" TIMESTAMP(3) WITH TIME ZONE,
        "completedAt" TIMESTAMP(3) WITH TIME ZONE,
        CONSTRAINT "CHK_726eeae71086affb3d00d86b19" CHECK ((state = 'done') = ("completedAt" IS NOT NULL)),
        CONSTRAINT "PK_8d12ff38fcc62aaba2cab748772" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE UNIQUE INDEX "one_open_task_per_plan_key" ON "tasks" ("gardenId", "planKey")
      WHERE
        "closedOn" IS NULL
    `);
    await queryRunner.query(`
      CREATE UNIQUE INDEX "one_open_watering_per_plant" ON "tasks" ("plantId")
      WHERE
        type = 'water'
        AND "closedOn" IS NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_cad5b9d1644f9f522dae6259a9" ON "tasks" ("closedOn")
      WHERE
        state = 'cancelled'
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_9c834920dd76733d83ede51bb9" ON "tasks" ("gardenId", "windowEndsOn")
      WHERE
        state = 'done'
        AND "windowEndsOn" IS NOT NULL
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_4aef24772e2539ce04ac248a02" ON "tasks" ("plantId", "type", "state", "closedOn")
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_4705cbe536c83e21eb9689ff56" ON "tasks" ("gardenId", "closedOn", "dueOn")
    `);
    await queryRunner.query(`
      CREATE TABLE "authorization_codes" (
        "codeHash" text NOT NULL,
        "userId" uuid NOT NULL,
        "codeChallenge" text NOT NULL,
        "redirectUri" text NOT NULL,
        "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_91ee55e807be62ffece17663a98" PRIMARY KEY ("codeHash")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "email_codes" (
        "id" uuid NOT NULL,
        "email" text NOT NULL,
        "codeSignature" text NOT NULL,
        "attemptCount" smallint NOT NULL DEFAULT '0',
        "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_6ed15013da989317f69306da6e3" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "sessions" (
        "id" uuid NOT NULL,
        "userId" uuid NOT NULL,
        "tokenHash" text NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_bace6c68efc156fddac9b14bda2" UNIQUE ("tokenHash"),
        CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_57de40bc620f456c7311aa3a1e" ON "sessions" ("userId")
    `);
    await queryRunner.query(`
      CREATE TABLE "gardens" (
        "id" uuid NOT NULL,
        "ownerId" uuid NOT NULL,
        "name" text NOT NULL,
        "soilType" text NOT NULL,
        "climateZone" text NOT NULL,
        "lat" double precision NOT NULL,
        "lng" double precision NOT NULL,
        "roundedLat" double precision NOT NULL,
        "roundedLng" double precision NOT NULL,
        "weatherCell" text NOT NULL,
        "townName" text NOT NULL,
        "regionCode" text NOT NULL,
        "regionName" text NOT NULL,
        "timeZone" text NOT NULL,
        "visibility" text NOT NULL DEFAULT 'private',
        "showOnMap" boolean NOT NULL DEFAULT false,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_cc02e3ae9c2f3d30d6e99f7b35f" UNIQUE ("ownerId"),
        CONSTRAINT "PK_05b6b052f3f345746e794d0efbe" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "identifications" (
        "id" uuid NOT NULL,
        "photoId" uuid NOT NULL,
        "isPlant" boolean NOT NULL,
        "candidates" jsonb NOT NULL,
        "conditionLabel" text NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_4c4f716e96651b63e7369a42aeb" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_918bbadc42e74bb642779f1e1a" ON "identifications" ("photoId")
    `);
    await queryRunner.query(`
      CREATE TABLE "photos" (
        "id" uuid NOT NULL,
        "ownerId" uuid NOT NULL,
        "kind" text NOT NULL,
        "width" smallint NOT NULL,
        "height" smallint NOT NULL,
        "takenAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_5220c45b8e32d49d767b9b3d725" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_556eedea27ffaf50a4ee0c0a05" ON "photos" ("ownerId")
    `);
    await queryRunner.query(`
      CREATE TABLE "plant_photos" (
        "plantId" uuid NOT NULL,
        "photoId" uuid NOT NULL,
        CONSTRAINT "PK_05f6cf2dee9cfa61731da582ed2" PRIMARY KEY ("plantId", "photoId")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_41c740dffcf9d0d08131b84985" ON "plant_photos" ("photoId")
    `);
    await queryRunner.query(`
      CREATE TABLE "plants" (
        "id" uuid NOT NULL,
        "gardenId" uuid NOT NULL,
        "speciesName" text NOT NULL,
        "customName" text,
        "zone" text,
        "status" text NOT NULL DEFAULT 'healthy',
        "exposure" text NOT NULL DEFAULT 'open',
        "wateringEveryDays" smallint NOT NULL,
        "intervalSeason" text NOT NULL,
        "reportedWateredOn" date,
        "plantedOn" date,
        "addedOn" date NOT NULL,
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_37ba443573eca8f427a3f394b2" CHECK ("wateringEveryDays" > 0),
        CONSTRAINT "PK_7056d6b283b48ee2bb0e53bee60" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_a45363ca649d2aabc66477c3f0" ON "plants" ("gardenId", "createdAt", "id")
    `);
    await queryRunner.query(`
      CREATE TABLE "score_awards" (
        "subjectId" uuid NOT NULL,
        "action" text NOT NULL,
        "userId" uuid NOT NULL,
        "date" date NOT NULL,
        "points" smallint NOT NULL,
        CONSTRAINT "PK_2e69861dc2f179f1bff43e866a4" PRIMARY KEY ("subjectId")
      )
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_7ed4a8e6db2b1cfbdb76d6a916" ON "score_awards" ("userId", "date")
    `);
    await queryRunner.query(`
      CREATE TABLE "score_days" (
        "userId" uuid NOT NULL,
        "date" date NOT NULL,
        "points" smallint NOT NULL,
        "isActive" boolean NOT NULL,
        CONSTRAINT "CHK_a323dfc83f6c659f9aadba8b24" CHECK (points BETWEEN 0 AND 100),
        CONSTRAINT "PK_559158e883074c069af8a4dd542" PRIMARY KEY ("userId", "date")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "score_totals" (
        "userId" uuid NOT NULL,
        "score" integer NOT NULL,
        "lastActiveDate" date,
        "lastStreakDays" integer NOT NULL,
        CONSTRAINT "PK_c7cce1d6a97f3f3e0ae3c2dabae" PRIMARY KEY ("userId")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "rate_limits" (
        "key" character varying(255) NOT NULL,
        "points" integer NOT NULL DEFAULT '0',
        "expire" bigint,
        CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "users" (
        "id" uuid NOT NULL,
        "email" text NOT NULL,
        "displayName" text NOT NULL DEFAULT '',
        "role" text NOT NULL DEFAULT 'member',
        "language" text NOT NULL,
        "timeZone" text NOT NULL DEFAULT 'UTC',
        "temperatureUnit" text NOT NULL DEFAULT 'celsius',
        "measurementSystem" text NOT NULL DEFAULT 'metric',
        "remindersEnabled" boolean NOT NULL DEFAULT true,
        "reminderHour" smallint NOT NULL DEFAULT '8',
        "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
        CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "forecasts" (
        "cell" text NOT NULL,
        "revision" uuid NOT NULL,
        "days" jsonb NOT NULL,
        "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_5377807cc19aad82bf1b47a1e9d" PRIMARY KEY ("cell")
      )
    `);
    await queryRunner.query(`
      ALTER TABLE "agenda_plans"
      ADD CONSTRAINT "FK_9c9dba9c53755ac151317cf5d0d" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD CONSTRAINT "FK_5bf2589dd3d5672e1891418ff6a" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      ADD CONSTRAINT "FK_67a0f3b3420a578ccbe469a4e45" FOREIGN KEY ("plantId") REFERENCES "plants" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "authorization_codes"
      ADD CONSTRAINT "FK_29ae73055f8b65cb0ad7b7ea908" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "sessions"
      ADD CONSTRAINT "FK_57de40bc620f456c7311aa3a1e6" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      ADD CONSTRAINT "FK_cc02e3ae9c2f3d30d6e99f7b35f" FOREIGN KEY ("ownerId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "identifications"
      ADD CONSTRAINT "FK_918bbadc42e74bb642779f1e1a1" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "photos"
      ADD CONSTRAINT "FK_556eedea27ffaf50a4ee0c0a058" FOREIGN KEY ("ownerId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "plant_photos"
      ADD CONSTRAINT "FK_786b6b1e4c6fdfd1675c91b7216" FOREIGN KEY ("plantId") REFERENCES "plants" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "plant_photos"
      ADD CONSTRAINT "FK_41c740dffcf9d0d08131b849850" FOREIGN KEY ("photoId") REFERENCES "photos" ("id") ON DELETE NO ACTION ON UPDATE NO ACTION
      DEFERRABLE INITIALLY DEFERRED
    `);
    await queryRunner.query(`
      ALTER TABLE "plants"
      ADD CONSTRAINT "FK_8d6fd3bc86cb5624e36b2263517" FOREIGN KEY ("gardenId") REFERENCES "gardens" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "score_awards"
      ADD CONSTRAINT "FK_40e39e708486661c11fc0bf4ee5" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "score_days"
      ADD CONSTRAINT "FK_cde98e5389c9fafbb7990d12516" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
    await queryRunner.query(`
      ALTER TABLE "score_totals"
      ADD CONSTRAINT "FK_c7cce1d6a97f3f3e0ae3c2dabae" FOREIGN KEY ("userId") REFERENCES "users" ("id") ON DELETE CASCADE ON UPDATE NO ACTION
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "score_totals"
      DROP CONSTRAINT "FK_c7cce1d6a97f3f3e0ae3c2dabae"
    `);
    await queryRunner.query(`
      ALTER TABLE "score_days"
      DROP CONSTRAINT "FK_cde98e5389c9fafbb7990d12516"
    `);
    await queryRunner.query(`
      ALTER TABLE "score_awards"
      DROP CONSTRAINT "FK_40e39e708486661c11fc0bf4ee5"
    `);
    await queryRunner.query(`
      ALTER TABLE "plants"
      DROP CONSTRAINT "FK_8d6fd3bc86cb5624e36b2263517"
    `);
    await queryRunner.query(`
      ALTER TABLE "plant_photos"
      DROP CONSTRAINT "FK_41c740dffcf9d0d08131b849850"
    `);
    await queryRunner.query(`
      ALTER TABLE "plant_photos"
      DROP CONSTRAINT "FK_786b6b1e4c6fdfd1675c91b7216"
    `);
    await queryRunner.query(`
      ALTER TABLE "photos"
      DROP CONSTRAINT "FK_556eedea27ffaf50a4ee0c0a058"
    `);
    await queryRunner.query(`
      ALTER TABLE "identifications"
      DROP CONSTRAINT "FK_918bbadc42e74bb642779f1e1a1"
    `);
    await queryRunner.query(`
      ALTER TABLE "gardens"
      DROP CONSTRAINT "FK_cc02e3ae9c2f3d30d6e99f7b35f"
    `);
    await queryRunner.query(`
      ALTER TABLE "sessions"
      DROP CONSTRAINT "FK_57de40bc620f456c7311aa3a1e6"
    `);
    await queryRunner.query(`
      ALTER TABLE "authorization_codes"
      DROP CONSTRAINT "FK_29ae73055f8b65cb0ad7b7ea908"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP CONSTRAINT "FK_67a0f3b3420a578ccbe469a4e45"
    `);
    await queryRunner.query(`
      ALTER TABLE "tasks"
      DROP CONSTRAINT "FK_5bf2589dd3d5672e1891418ff6a"
    `);
    await queryRunner.query(`
      ALTER TABLE "agenda_plans"
      DROP CONSTRAINT "FK_9c9dba9c53755ac151317cf5d0d"
    `);
    await queryRunner.query(`
      DROP TABLE "forecasts"
    `);
    await queryRunner.query(`
      DROP TABLE "users"
    `);
    await queryRunner.query(`
      DROP TABLE "rate_limits"
    `);
    await queryRunner.query(`
      DROP TABLE "score_totals"
    `);
    await queryRunner.query(`
      DROP TABLE "score_days"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_7ed4a8e6db2b1cfbdb76d6a916"
    `);
    await queryRunner.query(`
      DROP TABLE "score_awards"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_a45363ca649d2aabc66477c3f0"
    `);
    await queryRunner.query(`
      DROP TABLE "plants"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_41c740dffcf9d0d08131b84985"
    `);
    await queryRunner.query(`
      DROP TABLE "plant_photos"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_556eedea27ffaf50a4ee0c0a05"
    `);
    await queryRunner.query(`
      DROP TABLE "photos"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_918bbadc42e74bb642779f1e1a"
    `);
    await queryRunner.query(`
      DROP TABLE "identifications"
    `);
    await queryRunner.query(`
      DROP TABLE "gardens"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_57de40bc620f456c7311aa3a1e"
    `);
    await queryRunner.query(`
      DROP TABLE "sessions"
    `);
    await queryRunner.query(`
      DROP TABLE "email_codes"
    `);
    await queryRunner.query(`
      DROP TABLE "authorization_codes"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_4705cbe536c83e21eb9689ff56"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_4aef24772e2539ce04ac248a02"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_9c834920dd76733d83ede51bb9"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."IDX_cad5b9d1644f9f522dae6259a9"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."one_open_watering_per_plant"
    `);
    await queryRunner.query(`
      DROP INDEX "public"."one_open_task_per_plan_key"
    `);
    await queryRunner.query(`
      DROP TABLE "tasks"
    `);
    await queryRunner.query(`
      DROP TABLE "agenda_plans"
    `);
  }
}
