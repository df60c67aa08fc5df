import type { Module } from '../../module';

export const articlesModule: Module = { name: 'articles', handlers: [] };
