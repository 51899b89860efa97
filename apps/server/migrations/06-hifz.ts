export const hifz = /* sql */ `
-- It names no class, so it follows a student to any other class of the institute.
create table "hifzRecord" (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references "user" on delete cascade,
  "instituteId" uuid not null references institute,
  plan jsonb not null,
  -- What is memorised, about a page to a card. Planning needs them all, and none of the history.
  cards jsonb not null default '[]',
  adjustments jsonb not null default '[]',
  "confirmedUntil" text,
  -- The confirmed portions, as Home shows them.
  portions jsonb not null default '[]',
  unique ("userId", "instituteId")
);

-- What was memorised when a class was archived, for that term's reports.
create table "hifzAtTermEnd" (
  "recordId" uuid references "hifzRecord" on delete cascade,
  "classId" uuid references class,
  cards jsonb not null,
  primary key ("recordId", "classId")
);

create table hearing (
  -- For a recording, that of its feedback.
  id uuid primary key,
  "recordId" uuid not null references "hifzRecord" on delete cascade,
  "classId" uuid not null references class,
  "attemptId" uuid references attempt on delete cascade,
  "teacherId" uuid references "user" on delete set null,
  -- These three are null for a recitation in a lesson or a homework.
  date text,
  kind text,
  rating text,
  ranges jsonb not null,
  -- What it did to the cards, so that it can be undone.
  change jsonb not null,
  -- A recording may be marked days after this.
  "recitedAt" timestamptz not null default now(),
  "createdAt" timestamptz not null default now()
);
create index on hearing ("recordId", date);
create index on hearing ("attemptId") where "attemptId" is not null;
create index on hearing ("teacherId");

create table slip (
  id bigint primary key generated always as identity,
  "hearingId" uuid not null references hearing on delete cascade,
  "recordId" uuid not null references "hifzRecord" on delete cascade,
  "wordKey" integer not null,
  word text not null,
  correction jsonb not null,
  "voiceId" uuid generated always as ((correction #>> '{voice,mediaId}')::uuid) stored references media,
  -- The later hearings in which the word was right.
  "rightIn" uuid[] not null default '{}',
  "isWatched" boolean not null generated always as (cardinality("rightIn") < 3) stored
);
create index on slip ("hearingId");
create index on slip ("recordId", "isWatched", "wordKey");
create index on slip ("voiceId") where "voiceId" is not null;
`;
