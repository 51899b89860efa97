export const assistant = /* sql */ `
create type "draftStatus" as enum ('pending', 'approved', 'discarded');

-- Only its teacher reads a draft. Approval copies it into the tables that students read.
create table "assistantDraft" (
  id uuid primary key default gen_random_uuid(),
  "teacherId" uuid not null references "user" on delete cascade,
  "courseId" uuid not null references course on delete cascade,
  words text not null,
  content jsonb not null,
  omissions jsonb not null,
  version uuid not null default gen_random_uuid(),
  status "draftStatus" not null default 'pending',
  -- The homework or lesson that approval made.
  "createdId" uuid,
  "createdAt" timestamptz not null default now(),
  "settledAt" timestamptz,
  check ((status = 'pending') = ("settledAt" is null))
);
create index on "assistantDraft" ("teacherId");

create table "assistantDraftMedia" (
  "draftId" uuid references "assistantDraft" on delete cascade,
  "mediaId" uuid references media on delete cascade,
  primary key ("mediaId", "draftId")
);
create index on "assistantDraftMedia" ("draftId");
`;
