// What a restore repeats in each table. A new table needs a line here, most often just
// `{ deleted: 'name for the report' }`: nothing else has to call the journal.
import type { TargetType } from '@rare/core/contract/moderation';
import type { ContentStatus } from '@rare/core/contract/posts';
import { chooseDiseasesAgain } from '../accounts/restoring.service';
import { followBlock } from '../moderation/blocks.service';
import { holdTarget } from '../moderation/reportable.service';
import { takeOffSharedBoard } from '../posts/posts.service';
import { pushRecords } from '../records/push.service';
import { releaseUpload } from '../uploads/removal.service';
import { AS_BACKED_UP, type Aspect, type Rule } from './rule';

const consented: Aspect['applies'] = (user) => user.consent_at !== null;

const statusOf = (targetType: TargetType): Aspect => ({
  says: `${targetType}s deleted, hidden or shown again`,
  columns: ['status'],
  applies: (row, { status }) => row.status !== status,
  async redo(ctx, { id }, { status }) {
    const held = await holdTarget(ctx, { targetType, targetId: String(id) });
    await held.setStatus(status as ContentStatus);
  },
});

const editsOf = (things: string, columns: string[]): Aspect => ({
  says: `edits of ${things}`,
  columns,
  withheld: true,
  applies: (row) => row.status !== 'deleted',
});

/** The reports that hid it are newer than the backup, and with no case no editor would see it. */
const reopenCases = (targetType: TargetType, postId: string): string => `
  insert into report_cases (target_id, target_type, opened_at, post_id, author_id)
  select id, '${targetType}', now(), ${postId}, author_id from ${targetType}s where status = 'hidden'
  on conflict do nothing`;

const chooseDiseases: Aspect['redo'] = (ctx, { id }, values) =>
  chooseDiseasesAgain(ctx, String(id), values.disease_ids as string[]);

const WITHDRAW_CLOSED_NOTICES = `
  delete from notifications using notices
  where event in ('noticePublished', 'noticeCommentReplied')
    and target_id = notices.id::text and members_only and not exists (
    select from memberships where association_id = notices.association_id
      and memberships.user_id = notifications.user_id and role <> 'removed')`;

export const RESTORE_RULES: Record<string, Rule> = {
  // Deleted accounts and revoked shares are in `erasures`, which phones also ask about.
  users: {
    deleted: null,
    aspects: {
      signIn: {
        says: 'passwords and e-mail addresses changed',
        columns: ['email', 'email_confirmed_at', 'password_hash'],
      },
      recovery: { says: 'recovery codes replaced', columns: ['recovery_hash'] },
      role: { says: 'editor roles given or revoked', columns: ['role'] },
      phone: { says: 'phone numbers changed or removed', columns: ['phone'] },
      nickname: {
        says: 'nicknames changed',
        columns: ['nickname', 'nickname_key'],
        applies: consented,
      },
      diseases: {
        says: 'disease lists changed',
        columns: ['disease_ids'],
        applies: consented,
        redo: chooseDiseases,
      },
    },
  },
  shares: AS_BACKED_UP,
  consents: AS_BACKED_UP,
  last_backup: AS_BACKED_UP,
  // A restore empties these two.
  sessions: AS_BACKED_UP,
  one_time_links: AS_BACKED_UP,

  records: {
    deleted: null,
    aspects: {
      deletion: {
        says: 'records deleted',
        columns: ['body is null', 'updated_at', 'write_id'],
        when: '(old.body is null) <> (new.body is null)',
        applies: (record, values) => record.body !== null && values['body is null'] === true,
        redo: (ctx, { user_id, id, kind }, stamp) =>
          pushRecords(ctx, String(user_id), [
            { id, kind, body: null, updatedAt: stamp.updated_at, writeId: stamp.write_id },
          ]),
      },
    },
  },
  record_counters: AS_BACKED_UP,

  posts: {
    deleted: null,
    aspects: {
      status: statusOf('post'),
      extras: {
        says: 'badges, shares and pins changed on posts',
        columns: ['badge', 'share_id', 'pinned_at'],
        when: `new.status <> 'deleted' and (old.badge, old.share_id, old.pinned_at) is distinct from (new.badge, new.share_id, new.pinned_at)`,
        applies: (post) => post.status !== 'deleted',
      },
      board: {
        says: 'posts taken off the shared board',
        columns: ['shared_board'],
        applies: (post, values) => post.shared_board === true && values.shared_board === false,
        redo: (ctx, { id }) => takeOffSharedBoard(ctx, String(id)),
      },
      text: editsOf('posts', ['title', 'body']),
    },
    afterwards: [reopenCases('post', 'id')],
  },
  comments: {
    deleted: null,
    aspects: { status: statusOf('comment'), text: editsOf('comments', ['body']) },
    afterwards: [reopenCases('comment', `case when host = 'post' then post_id end`)],
  },
  uploads: {
    deleted: null,
    aspects: {
      removal: {
        says: 'photos and PDFs removed',
        columns: ['owner_id is null', 'holder is null'],
        when: 'new.owner_id is null and new.holder is null',
        applies: (upload) => upload.owner_id !== null || upload.holder !== null,
        redo: (ctx, { id }) => releaseUpload(ctx, String(id)),
      },
    },
    afterwards: [
      `update posts set images = (
         select coalesce(jsonb_agg(image), '[]') from jsonb_array_elements(posts.images) image
         where exists (select from uploads where id = (image ->> 'id')::uuid and holder_id = posts.id))
       where images <> '[]'`,
    ],
  },
  cheers: {
    deleted: 'cheers taken back',
    afterwards: [
      `update posts set cheer_count = (select count(*) from cheers where post_id = posts.id)
       where cheer_count > 0`,
    ],
  },
  bookmarks: { deleted: 'bookmarks removed' },
  post_follows: { deleted: 'posts unfollowed' },
  introductions: {
    deleted: null,
    aspects: {
      page: {
        says: 'introductions changed, hidden or shown',
        columns: ['body', 'shown', 'status'],
      },
    },
    afterwards: [reopenCases('introduction', 'null')],
  },
  post_terms: AS_BACKED_UP,

  blocks: {
    deleted: 'blocks lifted',
    added: { says: 'blocks', owner: 'blocker_id' },
    follow: (ctx, key) => followBlock(ctx, [String(key.blocker_id), String(key.blocked_id)]),
  },
  suspensions: { deleted: 'suspensions lifted', added: { says: 'suspensions', owner: 'user_id' } },
  reports: {
    deleted: null,
    aspects: { resolved: { says: 'reports resolved', columns: ['resolved', 'judged_edit'] } },
  },
  report_cases: {
    deleted: 'report cases closed',
  },
  moderation_log: AS_BACKED_UP,

  associations: {
    deleted: 'associations deleted',
    aspects: {
      text: editsOf('associations', ['name', 'description', 'contact', 'website']),
      joining: { says: 'joining rules changed', columns: ['approves_joins', 'join_question'] },
      handover: { says: 'associations handed over by editors', columns: ['handovers'] },
    },
  },
  association_requests: { deleted: 'association requests withdrawn' },
  join_requests: {
    deleted: 'requests to join closed',
    aspects: {
      answer: { says: 'requests to join edited', columns: ['question', 'answer', 'handovers'] },
      decision: { says: 'requests to join declined', columns: ['status', 'reason'] },
    },
  },
  invitations: { deleted: 'invitations revoked' },
  memberships: {
    deleted: 'memberships ended',
    // The backup has no row for someone who joined after it and was then removed.
    added: { says: 'removals of newer members', owner: 'user_id', when: `new.role = 'removed'` },
    aspects: { role: { says: 'members removed, appointed or demoted', columns: ['role'] } },
    afterwards: [
      `update associations set member_count = (select count(*) from memberships
         where association_id = associations.id and role <> 'removed')`,
      WITHDRAW_CLOSED_NOTICES,
    ],
  },
  membership_months: AS_BACKED_UP,
  notices: {
    deleted: 'notices deleted',
    aspects: {
      audience: { says: 'notices closed or opened to non-members', columns: ['members_only'] },
      text: editsOf('notices', ['title', 'body']),
    },
    afterwards: [
      WITHDRAW_CLOSED_NOTICES,
      `delete from comments where host = 'notice' and post_id not in (select id from notices)`,
    ],
  },
  notice_supports: {
    deleted: 'campaign supports withdrawn',
    afterwards: [
      `update notices set support_count =
         (select count(*) from notice_supports where notice_id = notices.id)`,
    ],
  },
  surveys: {
    deleted: 'surveys deleted',
    aspects: { closing: { says: 'surveys closed or extended', columns: ['closes_at'] } },
  },
  survey_responses: AS_BACKED_UP,
  survey_answers: AS_BACKED_UP,
  // Counted again without the newer responses, the figures would differ by just those people.
  // An open survey goes on from the figures last shown, and moves only five answers past them.
  survey_releases: {
    deleted: null,
    aspects: {
      figures: {
        says: 'results of surveys',
        columns: ['response_count', 'final', 'tallies', 'views', 'member_count'],
      },
    },
  },
  programmes: { deleted: 'programmes deleted' },
  applications: {
    deleted: 'applications withdrawn',
    aspects: {
      // Its id goes with it, so a withdrawn application's entries cannot be opened.
      form: {
        says: 'applications edited',
        columns: ['form_text', 'contact', 'attachments', 'edited_at'],
      },
      agreement: { says: 'applications opened to new managers', columns: ['handovers'] },
      decision: {
        says: 'decisions on applications',
        columns: ['status', 'message'],
        withheld: true,
      },
    },
    afterwards: [
      `update programmes set (application_count, accepted_count) = (
         select count(*), count(*) filter (where status = 'accepted')
         from applications where programme_id = programmes.id)`,
    ],
  },

  articles: {
    deleted: 'articles deleted',
    aspects: {
      status: {
        says: 'articles taken back to draft',
        columns: ['status'],
        applies: (_, { status }) => status === 'draft',
      },
      text: editsOf('articles', ['title', 'body']),
    },
  },
  disease_introductions: {
    deleted: null,
    aspects: {
      status: {
        says: 'disease introductions taken back to draft',
        columns: ['status'],
        applies: (_, { status }) => status === 'draft',
      },
      text: editsOf('disease introductions', ['text_ko', 'text_en']),
    },
  },
  news: {
    deleted: 'news drafts deleted',
    aspects: {
      status: {
        says: 'news summaries retracted or unscheduled',
        columns: ['status', 'retraction', 'published_at'],
        applies: (row, { status }) =>
          row.status !== 'draft' && (status === 'retracted' || status === 'draft'),
      },
      corrections: {
        says: 'corrections of news summaries',
        columns: ['corrections'],
        withheld: true,
      },
    },
    afterwards: [
      `delete from news_feed using news where news.id = news_id and status <> 'published'`,
      `delete from notifications using news
       where event = 'newsPublished' and target_id = news.id::text and status <> 'published'`,
    ],
  },
  news_bookmarks: { deleted: 'news bookmarks removed' },
  news_requests: { deleted: 'news requests withdrawn' },
  news_reads: AS_BACKED_UP,
  news_feed: AS_BACKED_UP,
  news_revisions: AS_BACKED_UP,
  news_review_steps: AS_BACKED_UP,
  news_credentials: AS_BACKED_UP,
  news_leads: AS_BACKED_UP,
  news_lead_keys: AS_BACKED_UP,

  trial_follows: { deleted: 'trials unfollowed' },
  trials: { deleted: 'trials deleted' },
  new_trials: AS_BACKED_UP,
  trial_countries: AS_BACKED_UP,
  condition_links: AS_BACKED_UP,
  unlinked_conditions: AS_BACKED_UP,

  device_tokens: {
    deleted: 'devices unregistered',
    aspects: { owner: { says: 'devices that changed hands', columns: ['user_id'] } },
  },
  notification_mutes: {
    deleted: 'notifications turned on',
    added: { says: 'notifications turned off', owner: 'user_id' },
  },
  // Those about a deleted row are removed with it.
  notifications: AS_BACKED_UP,

  // Only a merge deletes one.
  diseases: { deleted: 'merges of diseases (merge them again)', comesBack: true },
  merged_diseases: AS_BACKED_UP,
  search_indexes: AS_BACKED_UP,
  medicines: AS_BACKED_UP,
  hospitals: AS_BACKED_UP,
  catalogues: AS_BACKED_UP,
  catalogue_sources: AS_BACKED_UP,
  gene_scores: AS_BACKED_UP,
  imports: AS_BACKED_UP,
  tasks: AS_BACKED_UP,
  withdrawals: AS_BACKED_UP,
  rate_limits: AS_BACKED_UP,
  socket_io_attachments: AS_BACKED_UP,
  erasures: AS_BACKED_UP,
  change_queue: AS_BACKED_UP,
  sealed_changes: AS_BACKED_UP,
};
