export const media = /* sql */ `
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
