import { articleRoutes } from '@rare/core/contract/articles';
import type { Article, ArticleCategory, ArticleInput } from '@rare/core/contract/articles';
import type { ArticleStatus, ArticleSummary, GeneAssociations } from '@rare/core/contract/articles';
import type { Page } from '@rare/core/contract/page';
import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { refetchReply, useApiList, useApiQuery, type ListResult } from './api-query';

export function useArticles(query: {
  diseaseId?: string[];
  category?: ArticleCategory;
  limit?: number;
}): ListResult<ArticleSummary> {
  return useApiList(articleRoutes.list, { query });
}

export function useArticle(id: string): UseQueryResult<Article> {
  return useApiQuery(articleRoutes.get, { params: { id } });
}

export function useArticleGenes(id: string): UseQueryResult<Page<GeneAssociations>> {
  return useApiQuery(articleRoutes.genes, { params: { id } });
}

export function useDeskArticles(status: ArticleStatus): ListResult<ArticleSummary> {
  return useApiList(articleRoutes.desk, { query: { status } });
}

export function useDeskArticle(id: string): UseQueryResult<Article> {
  return useApiQuery(articleRoutes.open, { params: { id } });
}

export function refetchDeskArticle({ id }: { id: string }): Promise<Article> {
  return refetchReply(articleRoutes.open, { params: { id } });
}

export async function saveArticle(id: string, body: ArticleInput): Promise<void> {
  await call(articleRoutes.save, { params: { id }, body });
}

export async function removeArticle(id: string): Promise<void> {
  await call(articleRoutes.remove, { params: { id } });
}
