import type { Module } from '../module';
import { accountsModule } from './accounts/accounts.routes';
import { articlesModule } from './articles/articles.routes';
import { associationsModule } from './associations/associations.routes';
import { cataloguesModule } from './catalogues/catalogues.routes';
import { changesModule } from './changes/changes.routes';
import { diseasesModule } from './diseases/diseases.routes';
import { erasuresModule } from './erasures/erasures.routes';
import { genesModule } from './genes/genes.routes';
import { guidesModule } from './guides/guides.routes';
import { hospitalsModule } from './hospitals/hospitals.routes';
import { importsModule } from './imports/imports.routes';
import { medicinesModule } from './medicines/medicines.routes';
import { moderationModule } from './moderation/moderation.routes';
import { newsModule } from './news/news.routes';
import { notificationsModule } from './notifications/notifications.routes';
import { postsModule } from './posts/posts.routes';
import { programmesModule } from './programmes/programmes.routes';
import { recordsModule } from './records/records.routes';
import { setUpModule } from './set-up/set-up.routes';
import { sharesModule } from './shares/shares.routes';
import { surveysModule } from './surveys/surveys.routes';
import { systemModule } from './system/system.routes';
import { trialsModule } from './trials/trials.routes';
import { uploadsModule } from './uploads/uploads.routes';

/** A new module takes one line here, after those that it depends on. */
export const modules: readonly Module[] = [
  systemModule,
  cataloguesModule,
  diseasesModule,
  accountsModule,
  changesModule,
  medicinesModule,
  hospitalsModule,
  uploadsModule,
  recordsModule,
  notificationsModule,
  sharesModule,
  postsModule,
  moderationModule,
  associationsModule,
  surveysModule,
  programmesModule,
  importsModule,
  trialsModule,
  newsModule,
  genesModule,
  articlesModule,
  guidesModule,
  setUpModule,
  erasuresModule,
];
