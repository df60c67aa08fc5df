/** The phone database's schema, a step for each version. A released step never changes. */
export const MIGRATIONS: string[] = [
  `create table records (
     account text not null,
     id text not null,
     kind text not null,
     subject text,
     at text,
     body text,
     updated_at text not null,
     write_id text not null,
     pending integer not null,
     refused text,
     primary key (account, id)
   );
   create index records_by_time on records (account, kind, at) where body is not null;
   create index records_by_subject on records (account, kind, subject, at) where body is not null;
   create index records_by_person on records (account, kind, body ->> 'personId', at)
     where body is not null;
   create index records_pending on records (account, refused) where pending = 1;
   create table sync_state (
     account text primary key,
     epoch text,
     version integer not null default 0,
     behind integer not null default 0,
     clock_offset integer not null default 0
   );`,
  // A released row has no trace, which makes it a write of every field under its one stamp.
  `alter table records add column trace text;
   alter table records add column unsettled integer not null default 0;
   alter table sync_state add column device text;
   create index records_unsettled on records (account) where unsettled = 1;
   create index records_deleted on records (account, kind) where body is null;
   create table set_aside (
     account text not null,
     id text not null,
     root text not null,
     record text not null,
     primary key (account, id)
   );`,
  `create index records_measured on records
     (account, body ->> 'personId', body ->> 'name', body ->> 'unit', at, body ->> 'value')
     where kind = 'measurement' and body is not null;`,
  // Doses are filed under the day that they were due. Stock asks when they were taken.
  `create index doses_by_moment on records (account, subject, body ->> 'at')
     where kind = 'dose' and body is not null;
   create index records_by_entry on records (account, kind, body ->> 'entryId', at)
     where body ->> 'entryId' is not null;`,
  `alter table records add column picture_settled integer not null default 0;
   create index records_open_photos on records (account)
     where kind = 'photo' and picture_settled = 0;`,
];
