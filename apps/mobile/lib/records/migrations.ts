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
];
