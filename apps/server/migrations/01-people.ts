export const people = /* sql */ `
create type language as enum ('en', 'fr', 'ar', 'ur');
create type role as enum ('student', 'teacher');
create type code_purpose as enum ('signUp', 'signIn', 'resetPassword');

create table institute (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  "timeZone" text not null,
  brand jsonb not null,
  logo jsonb,
  version uuid not null default gen_random_uuid(),
  "editedAt" timestamptz,
  "createdAt" timestamptz not null default now()
);

create table account (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  "passwordHash" text not null,
  "createdAt" timestamptz not null default now()
);

create table "user" (
  id uuid primary key default gen_random_uuid(),
  "authSubject" uuid not null references account on delete cascade,
  role role not null,
  "displayName" text not null,
  language language not null,
  "instituteId" uuid references institute,
  "isOwner" boolean not null default false,
  -- Sent to the family's devices, which check it offline. It keeps out siblings and nobody else.
  "pinHash" text,
  "createdAt" timestamptz not null default now(),
  check ((role = 'teacher') = ("instituteId" is not null)),
  check (role = 'teacher' or not "isOwner")
);
create index on "user" ("authSubject");
create index on "user" ("instituteId") where "instituteId" is not null;
create unique index on "user" ("authSubject") where role = 'teacher';

create table session (
  id uuid primary key default gen_random_uuid(),
  "accountId" uuid not null references account on delete cascade,
  role role not null,
  -- The newest refresh token that has been used. Any older one ends the session.
  generation integer not null default 0,
  "expiresAt" timestamptz not null,
  "createdAt" timestamptz not null default now()
);
create index on session ("accountId");

-- The code is derived from the id and the server's secret, so the database never holds it.
create table "emailCode" (
  id uuid not null unique default gen_random_uuid(),
  email text not null,
  purpose code_purpose not null,
  language language not null,
  tries integer not null default 0,
  "expiresAt" timestamptz not null,
  primary key (email, purpose)
);

create table invitation (
  id uuid primary key default gen_random_uuid(),
  "instituteId" uuid not null references institute on delete cascade,
  email text not null,
  language language not null,
  "asOwner" boolean not null,
  "expiresAt" timestamptz not null
);

-- In the shape that rate-limiter-flexible expects.
create table "rateLimit" (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The job runners that are known to be alive, and at work on something long.
create table "busyRunner" (
  id text primary key,
  "seenAt" timestamptz not null default now()
);

create type media_purpose as enum (
  'logo', 'lessonImage', 'lessonAudio', 'lessonVideo', 'recording', 'voiceNote'
);

create table media (
  id uuid primary key,
  "instituteId" uuid references institute,
  "studentId" uuid references "user" on delete cascade,
  -- The teacher who recorded a voice note.
  "authorId" uuid references "user" on delete set null,
  purpose media_purpose not null,
  -- These four describe the stored file, which a conversion replaces.
  "fileKey" uuid not null unique,
  type text not null,
  bytes integer not null check (bytes > 0),
  sha256 text not null,
  width integer,
  height integer,
  "durationMs" integer,
  -- Until then a fetch waits for the conversion. Afterwards it gets whatever is stored.
  "convertingUntil" timestamptz,
  "createdAt" timestamptz not null default now(),
  -- A teacher's file belongs to the institute, and a recording to its student.
  check (num_nonnulls("instituteId", "studentId") = 1)
);
create index on media ("studentId") where "studentId" is not null;
create index on media ("authorId") where "authorId" is not null;

alter table institute
  add "logoId" uuid generated always as ((logo ->> 'mediaId')::uuid) stored references media;
create index on institute ("logoId");
`;
