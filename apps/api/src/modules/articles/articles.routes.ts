import { articleRoutes as routes } from '@rare/core/contract/articles';
import { handle, type Module } from '../../module';
import * as service from './articles.service';
import { addSampleArticles } from './samples.service';

export const articlesModule: Module = {
  name: 'articles',
  handlers: [
    handle(routes.list, (ctx, { query }) => service.listArticles(ctx, query)),
    handle(routes.get, (ctx, { params }) => service.publishedArticle(ctx, params.id)),
    handle(routes.desk, (ctx, { query }) => service.listForEditors(ctx, query)),
    handle(routes.open, (ctx, { params }) => service.anyArticle(ctx, params.id)),
    handle(routes.save, (ctx, { params, body }) => service.saveArticle(ctx, params.id, body)),
    handle(routes.remove, (ctx, { params }) => service.removeArticle(ctx, params.id)),
  ],
  addSamples: addSampleArticles,
  moveDisease: service.moveArticles,
};
