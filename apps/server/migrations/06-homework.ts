export const homework = /* sql */ `
create table homework (
  id uuid primary key default gen_random_uuid(),
  "courseId" uuid not null references course,
  "authorId" uuid references "user" on delete set null,
  -- What students see. Both are null until it is published.
  "revisionId" uuid,
  "dueAt" timestamptz,
  "createdAt" timestamptz not null default now(),
  "archivedAt" timestamptz,
  check (("revisionId" is null) = ("dueAt" is null))
);
create index on homework ("courseId");
create index on homework ("authorId");

create table "homeworkDraft" (
  "homeworkId" uuid primary key references homework on delete cascade,
  draft jsonb not null,
  version uuid not null default gen_random_uuid(),
  title jsonb not null generated always as (draft -> 'title') stored,
  hash bigint not null generated always as (hashtextextended(draft::text, 0)) stored,
  "publishedHash" bigint,
  "updatedAt" timestamptz not null default now()
);

create table "homeworkRevision" (
  id uuid primary key default gen_random_uuid(),
  "homeworkId" uuid not null references homework,
  title jsonb not null,
  instructions jsonb not null,
  voice jsonb,
  "exerciseRevisionIds" uuid[] not null,
  "publishedAt" timestamptz not null default now()
);
create index on "homeworkRevision" ("homeworkId");
alter table homework add foreign key ("revisionId") references "homeworkRevision";

-- Who was set a homework. A withdrawn row stays, so that work done offline is still taken.
create table assignment (
  "homeworkId" uuid not null references homework,
  "classId" uuid not null references class,
  -- Null for the whole class, including those who join later.
  "studentId" uuid,
  "assignedAt" timestamptz not null default now(),
  "remindedAt" timestamptz,
  "withdrawnAt" timestamptz,
  foreign key ("studentId", "classId") references membership on delete cascade,
  unique nulls not distinct ("homeworkId", "classId", "studentId")
);
create index on assignment ("classId", "studentId");

-- Every file that a homework's draft or any of its revisions has named.
create table "homeworkMedia" (
  "homeworkId" uuid references homework on delete cascade,
  "mediaId" uuid references media,
  "isPublished" boolean not null default false,
  primary key ("mediaId", "homeworkId")
);

-- An exercise picked from a lesson is copied, so each revision has one owner.
alter table "exerciseRevision"
  add "homeworkId" uuid references homework,
  add unique ("homeworkId", "sourceHash"),
  add constraint "exerciseHasOneOwner" check (num_nonnulls("lessonId", "homeworkId") = 1),
  add check ("lessonId" is not null or not "isTest");

alter table submission
  add "homeworkId" uuid references homework,
  add "homeworkRevisionId" uuid references "homeworkRevision",
  add constraint "submissionHasOneOwner" check (num_nonnulls("lessonRevisionId", "homeworkId") = 1),
  add check (("homeworkId" is null) = ("homeworkRevisionId" is null));
create unique index "oneHandInCounts" on submission ("homeworkId", "userId")
  where "homeworkId" is not null and not "isSurplus";
`;
